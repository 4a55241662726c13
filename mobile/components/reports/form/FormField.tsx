import {
  type PropsWithChildren,
  type ReactElement,
  type Ref,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';

import { useFormScroll } from './FormScrollView';

export interface FormFieldHandle {
  /** Scrolls the field into view. react-hook-form calls it on the first invalid field. */
  focus: () => void;
}

interface FormFieldProps extends PropsWithChildren {
  ref?: Ref<FormFieldHandle>;
  label: string;
  hint?: string;
  errorMessage?: string;
  /** Keeps the field in view while the keyboard opens. */
  isEditing?: boolean;
}

export function FormField({
  ref,
  label,
  hint,
  errorMessage,
  isEditing = false,
  children,
}: FormFieldProps): ReactElement {
  const viewRef = useRef<View>(null);
  const { viewportHeight, scrollToField } = useFormScroll();

  useImperativeHandle(ref, () => ({ focus: () => scrollToField(viewRef.current) }));
  useEffect(() => {
    if (isEditing) scrollToField(viewRef.current);
  }, [isEditing, viewportHeight, scrollToField]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      <AppText variant="row" role="heading">
        {label}
        {hint !== undefined && <AppText variant="caption">{`  ${hint}`}</AppText>}
      </AppText>
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
});
