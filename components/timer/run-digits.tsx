import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { color, size, space } from '@/constants/theme';

type Props = { digits: string; testID: string };

/** Measures of the bundled font, per point of its size. */
const DIGIT_WIDTH = 0.68;
const COLON_WIDTH = 0.34;
const LINE_HEIGHT = 1.15;

const LEAST_HEIGHT = 56;

function fontSizeToFit(text: string, width: number): number {
  const colons = text.split(':').length - 1;
  const ems = (text.length - colons) * DIGIT_WIDTH + colons * COLON_WIDTH;
  return (Math.min(width, size.column) - 2 * space.gutter) / ems;
}

/** As large as the screen's width allows, within the height that everything else leaves. */
export function RunDigits({ digits, testID }: Props): ReactElement {
  const { width } = useWindowDimensions();
  const [room, setRoom] = useState(Infinity);
  const maxHeight = Math.floor(fontSizeToFit(digits, width) * LINE_HEIGHT);
  const lineHeight = Math.floor(Math.min(maxHeight, room));

  return (
    <View
      onLayout={({ nativeEvent }) => setRoom(Math.max(LEAST_HEIGHT, nativeEvent.layout.height))}
      style={[styles.room, { maxHeight }]}
    >
      <Text
        variant="display"
        role="timer"
        color={color.onSolid}
        centered
        allowFontScaling={false}
        testID={testID}
        style={{ fontSize: Math.floor(lineHeight / LINE_HEIGHT), lineHeight }}
      >
        {digits}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, height: LEAST_HEIGHT, justifyContent: 'center' },
});
