import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Platform, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './Text';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

function SheetContent({ title, onClose, children }: SheetProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View className="flex-1 justify-end" style={{ paddingTop: top }}>
        <Pressable
          role="button"
          aria-label="Close"
          className="absolute inset-0 bg-black/60"
          onPress={onClose}
        />
        <View
          className="w-full max-w-content shrink self-center rounded-t-3xl bg-card"
          style={{ paddingBottom: bottom }}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-3 px-gutter pb-4 pt-6"
          >
            <Text role="heading" variant="section">
              {title}
            </Text>
            {children}
          </ScrollView>
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet(props: SheetProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <SheetContent {...props} />
    </Modal>
  );
}

/**
 * A sheet that can open at any time. Its parent must fill the screen. On iOS it is not a Modal,
 * because a Modal that mounts while another one or the camera is presented never appears.
 */
export function AlertSheet(props: SheetProps): ReactNode {
  if (Platform.OS !== 'ios') return <Sheet {...props} />;
  return (
    <View accessibilityViewIsModal className="absolute inset-0">
      <SheetContent {...props} />
    </View>
  );
}
