import { getNoteLength, MAX_NOTE_LENGTH } from '@rugiada/contract';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useColors, useStyles } from '@/contexts/PaletteContext';
import type { Palette } from '@/theme/colors';
import { CONTROL_RADIUS } from '@/theme/metrics';
import { FONTS, MAX_FONT_SCALE } from '@/theme/typography';
import type { ReportFormInput } from '@/utils/reportForm';

import { FormField } from './FormField';

/** It sets no `maxLength`, which counts UTF-16 code units and would truncate pasted text. */
export function NoteField(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles(createStyles);
  const [isEditing, setIsEditing] = useState(false);
  const { field, fieldState } = useController<ReportFormInput, 'note'>({ name: 'note' });
  const { ref, value: note = '', onChange } = field;
  const { error } = fieldState;
  return (
    <FormField
      ref={ref}
      label={t('reports.form.note.label')}
      hint={t('reports.form.note.hint')}
      errorMessage={error && t('reports.form.note.error', { maxLength: MAX_NOTE_LENGTH })}
      isEditing={isEditing}
    >
      <View style={[styles.box, isEditing && styles.focusedBox, error && styles.invalidBox]}>
        <TextInput
          multiline
          aria-label={t('reports.form.note.label')}
          value={note}
          // A pasted NUL is invalid and invisible, so the user could not correct it.
          onChangeText={text => onChange(text.replaceAll('\0', ''))}
          onFocus={() => setIsEditing(true)}
          onBlur={() => setIsEditing(false)}
          placeholder={t('reports.form.note.placeholder')}
          placeholderTextColor={colors.textCaption}
          keyboardAppearance={colors.isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.input}
        />
        <AppText variant="caption" color={error && colors.danger.foreground} style={styles.counter}>
          {`${getNoteLength(note)}/${MAX_NOTE_LENGTH}`}
        </AppText>
      </View>
    </FormField>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    box: {
      borderWidth: 1,
      borderRadius: CONTROL_RADIUS,
      borderColor: colors.controlOutline,
      backgroundColor: colors.surface,
    },
    focusedBox: { borderColor: colors.primary },
    invalidBox: { borderColor: colors.danger.foreground },
    input: {
      minHeight: 80,
      maxHeight: 130,
      paddingHorizontal: 14,
      paddingTop: 12,
      outlineStyle: 'solid',
      outlineWidth: 0,
      fontFamily: FONTS.regular,
      fontSize: 16,
      textAlignVertical: 'top',
      color: colors.text,
    },
    counter: { alignSelf: 'flex-end', paddingHorizontal: 12, paddingVertical: 6 },
  });
