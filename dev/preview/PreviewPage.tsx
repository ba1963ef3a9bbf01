import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACING, Text, THEME_COLORS } from '../../components';
import { App } from '../../src/App';
import { BrowserDateField } from './BrowserDateField';
import { CatPanel } from './CatPanel';
import type { Preview } from './createPreview';
import { LinkPanel } from './LinkPanel';
import { LogServicesPanel } from './LogServicesPanel';
import { MidiPanel } from './MidiPanel';
import { PhonePanel } from './PhonePanel';
import { RadioPanel } from './RadioPanel';
import { SpotsPanel } from './SpotsPanel';
import { UsbPanel } from './UsbPanel';

const MIN_PANEL_WINDOW_WIDTH = 760;

/** The app at phone size beside the fault panel. On a touch screen the app fills the window. */
export function PreviewPage({ preview }: { preview: Preview }): ReactNode {
  const hasPanel =
    useWindowDimensions().width >= MIN_PANEL_WINDOW_WIDTH && matchMedia('(pointer: fine)').matches;
  return (
    <View style={styles.page}>
      <View style={hasPanel ? styles.phone : styles.fullWindow}>
        <App services={preview.services} DateField={BrowserDateField} />
      </View>
      {hasPanel && (
        <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
          <Text variant="heading">Simulator</Text>
          <LinkPanel preview={preview} />
          <RadioPanel preview={preview} />
          <PhonePanel preview={preview} />
          <LogServicesPanel preview={preview} />
          <UsbPanel preview={preview} />
          <MidiPanel preview={preview} />
          <CatPanel preview={preview} />
          <SpotsPanel preview={preview} />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxl,
    backgroundColor: THEME_COLORS.dark.surfaceRaised,
  },
  fullWindow: { flex: 1, height: '100%', overflow: 'hidden' },
  phone: {
    width: 390,
    height: 844,
    maxHeight: '100%',
    overflow: 'hidden',
    borderRadius: RADIUS.tag,
  },
  panel: { flexGrow: 0, width: 320, height: 844, maxHeight: '100%' },
  panelContent: { gap: SPACING.lg, paddingVertical: SPACING.lg },
});
