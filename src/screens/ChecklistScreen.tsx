import { StyleSheet, View } from 'react-native';
import { ToastHost } from '@/components/ToastHost';
import { ChecklistBody } from '@/sections/checklist/ChecklistBody';
import { ChecklistFooter } from '@/sections/checklist/ChecklistFooter';
import { ChecklistHeader } from '@/sections/checklist/ChecklistHeader';
import { Screen } from '@/ui/Screen';

export function ChecklistScreen() {
  return (
    <Screen>
      <ChecklistHeader />
      <View style={styles.body}>
        <ChecklistBody />
        <ToastHost />
      </View>
      <ChecklistFooter />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
