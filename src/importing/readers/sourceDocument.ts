import type { SourceType } from '../../types/script';
import type { LayoutDocument } from '../layout/layoutDocument';

export interface SourceDocument {
  sourceType: SourceType;
  layout: LayoutDocument;
}
