import { createContext, use } from 'react';
import { createFormatters, type Formatters } from '../i18n/formatters';

export const FormattersContext = createContext(createFormatters('en', 'kg'));

export function useFormatters(): Formatters {
  return use(FormattersContext);
}
