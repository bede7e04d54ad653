import {
  importIndexDefinition,
  type ImportIndex,
} from '../../services/importing/importFiles';
import { useLocalValue } from '../useLocalValue';

export function useImportIndex(): ImportIndex {
  return useLocalValue(importIndexDefinition).value;
}
