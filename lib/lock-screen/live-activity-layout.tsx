import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';

export type LiveActivityProps = {
  title: string;
  body: string;
  /** Replaces the body once the countdown has ended. */
  timeIsUp: string;
  symbol: 'snowflake' | 'flame.fill' | 'arrow.left.arrow.right' | 'pause.fill';
  ground: string;
  ink: string;
  /** Clock times for the system to count between, or the time left on a paused run. */
  clock: { from: number; to: number } | string;
};

/**
 * The `widget` directive turns this function into text, which runs in the widget extension. There
 * it has its arguments and the names imported from @expo/ui, and nothing else: no theme, no
 * helpers, and no coverage counters.
 */
/* istanbul ignore next */
export function liveActivityLayout(
  props: LiveActivityProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const { clock, ink } = props;
  const interval =
    typeof clock === 'string'
      ? undefined
      : { lower: new Date(clock.from), upper: new Date(clock.to) };

  const icon = (size: number): ReactElement => (
    <Image systemName={props.symbol} size={size} color={ink} />
  );
  // A ticking text takes all the width that it is offered.
  const digits = (size: number): ReactElement => (
    <Text
      timerInterval={interval}
      countsDown
      modifiers={[
        font({ size, weight: 'bold' }),
        monospacedDigit(),
        foregroundStyle(ink),
        multilineTextAlignment('trailing'),
        minimumScaleFactor(0.6),
        frame({ width: size * 3.2, alignment: 'trailing' }),
      ]}
    >
      {typeof clock === 'string' ? clock : undefined}
    </Text>
  );
  const details = (
    <VStack spacing={8}>
      <HStack spacing={12}>
        {icon(24)}
        <VStack alignment="leading" spacing={2}>
          <Text modifiers={[font({ textStyle: 'headline' }), foregroundStyle(ink)]}>
            {props.title}
          </Text>
          <Text modifiers={[font({ textStyle: 'subheadline' }), foregroundStyle(ink)]}>
            {environment.isStale ? props.timeIsUp : props.body}
          </Text>
        </VStack>
        <Spacer />
        {digits(40)}
      </HStack>
      {interval && (
        <ProgressView timerInterval={interval} countsDown modifiers={[tint(ink), labelsHidden()]} />
      )}
    </VStack>
  );

  return {
    banner: (
      <VStack modifiers={[padding({ all: 16 }), activityBackgroundTint(props.ground)]}>
        {details}
      </VStack>
    ),
    // The Apple Watch and CarPlay.
    bannerSmall: (
      <HStack modifiers={[padding({ all: 8 }), activityBackgroundTint(props.ground)]}>
        {icon(20)}
        <Spacer />
        {digits(30)}
      </HStack>
    ),
    compactLeading: icon(15),
    compactTrailing: digits(15),
    minimal: icon(15),
    expandedBottom: details,
  };
}
