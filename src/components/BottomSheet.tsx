import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, SHEET_WIDTH, space } from '../theme/sizes';
import { themedStyles } from '../theme/ThemeProvider';
import { Button } from './Button';
import { ModalLayer } from './ModalLayer';
import { screenContent } from './Screen';
import { Text } from './Text';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Lies over the foot of the screen until Close, Back or a tap outside it. */
export function BottomSheet({ title, onClose, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer label={title} onDismiss={onClose}>
      <View style={styles.scrim}>
        {/* Not a Pressable, which would take the keyboard's focus from Close. */}
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <ScrollView contentContainerStyle={screenContent.padded}>
            <Text role="heading" aria-level={2} variant="title">
              {title}
            </Text>
            {children}
            <Button variant="secondary" label="Close" onPress={onClose} />
          </ScrollView>
        </View>
      </View>
    </ModalLayer>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colours.scrim,
  },
  sheet: {
    width: '100%',
    maxWidth: SHEET_WIDTH,
    maxHeight: '85%',
    paddingTop: space.xs,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
}));
