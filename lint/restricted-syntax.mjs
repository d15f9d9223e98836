function restrictSelectors(message, selectors) {
  return selectors.map((selector) => ({ selector, message }));
}

export const UNSAFE_TRANSACTIONS = restrictSelectors(
  'Use database.transaction with a synchronous callback: an async callback commits early and never rolls back.',
  [
    "CallExpression[callee.property.name='transaction'] > :function[async=true]",
    'MemberExpression[property.name=/^with(Exclusive)?TransactionAsync$/]',
  ],
);

export const CLOCK_READS = restrictSelectors('Read the current time from the Clock service.', [
  "NewExpression[callee.name='Date'][arguments.length=0]",
  "CallExpression[callee.name='Date']",
  "MemberExpression[object.name=/^(Date|performance)$/][property.name='now']",
]);

export const LITERAL_COLORS = restrictSelectors('Take colors from ui/theme.ts.', [
  'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\(|(white|black|red|green|blue|gr[ae]y|orange|yellow)$)/i]',
  'TemplateElement[value.raw=/^(#[0-9a-f]{3,8}|(rgb|hsl)a?\\()/i]',
]);

export const MISSING_HERMES_APIS = restrictSelectors('Hermes lacks this API on iOS, Android or both.', [
  'MemberExpression[property.name=/^(toSorted|fromAsync|toBase64|fromBase64|toHex|fromHex|formatToParts)$/]',
  "MemberExpression[object.name='Intl'][property.name!=/^(NumberFormat|DateTimeFormat|Collator)$/]",
  "Identifier[name='Temporal']",
  'Property[key.name=/^(signDisplay|notation|compactDisplay)$/]',
]);

export const RE_EXPORTS = restrictSelectors('Import from the defining module instead of re-exporting.', [
  'ExportAllDeclaration',
  'ExportNamedDeclaration[source]',
]);
