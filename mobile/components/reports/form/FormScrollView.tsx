import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useMemo,
  useRef,
  useState,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import { SCREEN_PADDING } from '@/theme/metrics';

/** The space left above a field that is scrolled into view. */
const SCROLL_MARGIN = 8;

interface FormScroll {
  /** Decreases when the keyboard opens. */
  viewportHeight: number;
  scrollToField: (field: View | null) => void;
}

const FormScrollContext = createContext<FormScroll | null>(null);

/** A column of `FormField` elements, each of which can scroll itself into view. */
export function FormScrollView({ children }: PropsWithChildren): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [viewportHeight, setViewportHeight] = useState(0);

  const scrollToField = useCallback((field: View | null) => {
    if (!field || !contentRef.current) return;
    field.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: top - SCROLL_MARGIN })
    );
  }, []);
  const formScroll = useMemo(
    () => ({ viewportHeight, scrollToField }),
    [viewportHeight, scrollToField]
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <FormScrollContext value={formScroll}>{children}</FormScrollContext>
      </View>
    </ScrollView>
  );
}

export function useFormScroll(): FormScroll {
  return useRequiredContext(FormScrollContext, 'FormScrollContext');
}

const styles = StyleSheet.create({
  content: { gap: 18, padding: SCREEN_PADDING },
});
