import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LocationChooser } from '@/components/setup/LocationChooser';
import { WelcomeHero } from '@/components/setup/WelcomeHero';
import { BRAND_COLORS } from '@/theme/colors';

export function SetupLocationScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <>
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <ScrollView
        bounces={false}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
      >
        <WelcomeHero />
        <View style={styles.chooser}>
          <LocationChooser />
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  statusBarBackground: { backgroundColor: BRAND_COLORS.darkNavy },
  content: { flexGrow: 1 },
  chooser: { padding: 24 },
});
