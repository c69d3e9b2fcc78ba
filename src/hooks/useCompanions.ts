import { useMutation } from '@tanstack/react-query';
import { companionsQuery, removeCompanion, saveCompanion } from '@/services/companions';
import { useApiQuery } from './useApiQuery';

export const useCompanions = (quiet = false) => useApiQuery(companionsQuery(quiet));

export const useCompanionSaving = () => useMutation({ mutationFn: saveCompanion });

export const useCompanionRemoval = () => useMutation({ mutationFn: removeCompanion });
