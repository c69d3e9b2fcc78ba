import { createContext } from 'react';
import type { Language } from '@domain/vocabulary';

export const LanguageContext = createContext<Language | undefined>(undefined);
