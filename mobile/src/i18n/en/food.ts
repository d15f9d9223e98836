export const food = {
  grams: '{{grams}} g',
  nameWithAmount: '{{name}}, {{amount}}',
  nameSeparator: ', ',
  itemCount_one: '{{count}} item',
  itemCount_other: '{{count}} items',
  search: {
    titles: {
      breakfast: 'Add to breakfast',
      lunch: 'Add to lunch',
      dinner: 'Add to dinner',
      snack: 'Add a snack',
    },
    showMore: 'Show more results',
    enterCalories: 'Enter calories',
    noResults: { title: 'No foods match', message: 'Try a shorter name, or enter the calories yourself.' },
    failed: { title: 'Couldn’t open the food list', message: 'You can still enter this meal by hand.' },
  },
  portion: {
    amounts: {
      grams: { label: 'Amount', subject: 'an amount', unit: 'g' },
      servings: { label: 'Servings', subject: 'servings', unit: '×' },
    },
    title: 'Portion',
    otherAmount: 'Other amount',
    multiplier: '{{multiplier}}×',
    tooLarge: 'That’s more than one entry can hold. Enter a smaller amount.',
    addAnother: 'Add another',
    saveFoods_one: 'Save {{count}} food',
    saveFoods_other: 'Save {{count}} foods',
    editValues: 'Edit values',
    credits: { usda: 'Data: USDA', mext: 'Data: MEXT, Japan', openFoodFacts: 'Data: Open Food Facts' },
    favoriteAdded: '{{name}} is in your favorites',
    favoriteRemoved: '{{name}} is no longer a favorite',
  },
  meal: {
    titles: {
      breakfast: 'Breakfast so far',
      lunch: 'Lunch so far',
      dinner: 'Dinner so far',
      snack: 'Snacks so far',
    },
    totalOfBudget: '{{kcal}} of {{budgetKcal}} kcal',
    logged: 'Logged',
    remove: 'Remove {{name}}',
  },
  barcode: {
    title: 'Scan barcode',
    hint: 'Hold the barcode inside the frame',
    privacy: 'Only the barcode number is sent to Open Food Facts.',
    torchOn: 'Turn the light on',
    torchOff: 'Turn the light off',
    typeCode: 'Type the number',
    useCamera: 'Use the camera',
    code: 'Barcode number',
    codePlaceholder: '8, 12 or 13 digits',
    codeError: 'Check the number against the 8, 12 or 13 digits under the bars',
    lookUp: 'Look up',
    lookingUp: 'Looking up…',
    unnamedProduct: 'Product {{barcode}}',
    serving: '1 serving',
    package: 'Whole pack',
    enterLabel: 'Enter by hand',
    camera: {
      denied: {
        title: 'Camera access is off',
        message: 'Allow it in Settings, or type the number under the barcode.',
      },
      unavailable: {
        title: 'The camera didn’t start',
        message: 'You can type the number under the barcode instead.',
      },
    },
    failures: {
      offline: {
        title: 'You’re offline',
        message: 'New products need a connection. You can enter the label by hand.',
      },
      timeout: { title: 'That took too long', message: 'Try again, or enter the label by hand.' },
      rateLimited: {
        title: 'Too many lookups right now',
        message: 'Try again in a minute, or enter the label by hand.',
      },
      unavailable: {
        title: 'Open Food Facts isn’t answering',
        message: 'Try again, or enter the label by hand.',
      },
    },
    label: {
      title: 'New product',
      headings: {
        notFound: 'Product not found',
        incomplete: 'No nutrition facts for this product',
        failed: 'Enter the label',
      },
      message: 'Copy the label once. The next scan will find it, even offline.',
      amount: 'These values are for (optional)',
      amountHint: 'Enter the grams that the label describes, or leave it empty to count in servings.',
      save: 'Remember and continue',
    },
  },
  repeats: {
    yesterday: {
      breakfast: 'Yesterday’s breakfast',
      lunch: 'Yesterday’s lunch',
      dinner: 'Yesterday’s dinner',
      snack: 'Yesterday’s snacks',
    },
    earlierMeal: '{{slot}} on {{date}}',
    usual: 'Your usual',
    usualHint: 'Logs this meal now',
  },
  caloriesOnly: {
    title: 'Calories only',
    name: 'Quick calories',
    tip: 'In a hurry? Touch and hold + in the tab bar to log calories only.',
  },
  sources: {
    intro:
      'Search works offline, from these public tables. Values are for the edible part, and real foods vary.',
    openWebsite: 'Open website',
    mext: {
      title: 'Standard Tables of Food Composition in Japan',
      message:
        'Eighth revised edition, 2023 supplement. Ministry of Education, Culture, Sports, Science and Technology (MEXT). Food names are shortened for this app.',
    },
    usda: {
      title: 'USDA National Nutrient Database',
      message:
        'Standard Reference, Release 28. US Department of Agriculture, Agricultural Research Service, Nutrient Data Laboratory. Salt is calculated from sodium.',
    },
    openFoodFacts: {
      title: 'Open Food Facts',
      message:
        'Barcode results come from this database by Open Food Facts contributors, available under the Open Database License (ODbL). Compare them with the label.',
    },
    portionsNote:
      'Everyday names and their portion sizes were written with an AI model. Portions are typical amounts, so weigh a food when it matters.',
  },
};
