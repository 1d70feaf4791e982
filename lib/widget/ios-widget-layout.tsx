import { HStack, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  lineLimit,
  minimumScaleFactor,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { ReactElement } from 'react';

import type { WidgetContent } from './widget-content';

/**
 * The `widget` directive turns this function into text, which runs in the widget extension with
 * its arguments, the names from @expo/ui, and nothing else. The system's placeholder has no props.
 */
/* istanbul ignore next */
export function iosWidgetLayout(props: WidgetContent): ReactElement {
  'widget';
  if (!props?.look)
    return (
      <VStack modifiers={[containerBackground('white', 'widget')]}>
        <Spacer />
      </VStack>
    );

  const { look } = props;
  const words = (text: string, size: number, ink: string, lines = 1): ReactElement => (
    <Text
      modifiers={[
        font({ size, weight: 'semibold' }),
        foregroundStyle(ink),
        lineLimit(lines),
        minimumScaleFactor(0.7),
      ]}
    >
      {text}
    </Text>
  );
  const bars = props.bars.map((bar) => (
    <VStack key={bar.label} spacing={2}>
      <HStack spacing={4}>
        {words(bar.label, 12, look.text)}
        <Spacer />
        {words(bar.figure, 12, bar.ink)}
      </HStack>
      <ProgressView value={bar.share} modifiers={[tint(bar.ink)]} />
    </VStack>
  ));
  return (
    <VStack alignment="leading" spacing={2} modifiers={[containerBackground(look.page, 'widget')]}>
      {words(props.headline, 32, look.accent)}
      {words(props.caption, 13, look.text, 2)}
      <Spacer />
      <VStack spacing={8}>{bars}</VStack>
    </VStack>
  );
}
