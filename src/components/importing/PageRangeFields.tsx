import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ZodError } from 'zod';
import type { PageRange } from '../../importing/preview/importPreview';
import type { PageRangeTexts } from '../../importing/preview/pageRangeSchema';
import { space } from '../../theme/tokens';
import { AppText, TextField } from '../ui';

const FIELDS = [
  { name: 'first', label: 'From page' },
  { name: 'last', label: 'To page' },
] as const;

interface PageRangeFieldsProps {
  bounds: PageRange;
  texts: PageRangeTexts;
  error: ZodError | undefined;
  onChange(texts: PageRangeTexts): void;
}

export function PageRangeFields({
  bounds,
  texts,
  error,
  onChange,
}: PageRangeFieldsProps): ReactElement {
  return (
    <>
      <View style={styles.fields}>
        {FIELDS.map(({ name, label }) => (
          <View key={name} style={styles.field}>
            <TextField
              label={label}
              inputMode="numeric"
              placeholder={String(bounds[name])}
              value={texts[name]}
              errorMessage={
                error?.issues.find(({ path }) => path[0] === name)?.message
              }
              onChangeText={text => onChange({ ...texts, [name]: text })}
            />
          </View>
        ))}
      </View>
      <AppText variant="caption" tone="quiet">
        Count the title page too: printed page numbers may differ.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: space.md },
  field: { flex: 1 },
});
