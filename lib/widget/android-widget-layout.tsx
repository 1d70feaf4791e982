import type { ReactElement } from 'react';
import { FlexWidget, TextWidget, type HexColor } from 'react-native-android-widget';

import { radius, space, typography } from '@/constants/theme';

import type { WidgetBar, WidgetContent } from './widget-content';

const TRACK = { height: 6, borderRadius: 3 };

function caption(text: string, ink: string): ReactElement {
  const style = { fontSize: typography.caption.fontSize, color: ink as HexColor };
  return <TextWidget text={text} maxLines={2} truncate="END" style={style} />;
}

function bar({ label, figure, share, ink, tint }: WidgetBar, text: string): ReactElement {
  const percent = Math.round(share * 100);
  const row = { flexDirection: 'row', width: 'match_parent' } as const;
  return (
    <FlexWidget key={label} style={{ width: 'match_parent', marginTop: space.xs }}>
      <FlexWidget style={row}>
        <FlexWidget style={{ width: 0, flex: 1 }}>{caption(label, text)}</FlexWidget>
        {caption(figure, ink)}
      </FlexWidget>
      <FlexWidget style={{ ...row, ...TRACK, backgroundColor: tint as HexColor }}>
        <FlexWidget
          style={{ ...TRACK, width: 0, flex: percent, backgroundColor: ink as HexColor }}
        />
        <FlexWidget style={{ ...TRACK, width: 0, flex: 100 - percent }} />
      </FlexWidget>
    </FlexWidget>
  );
}

/** The library turns this into a picture without React, so it can use no hooks or other views. */
export function androidWidgetLayout(content: WidgetContent): ReactElement {
  const { headline, bars, look } = content;
  const spoken = [headline, content.caption, ...bars.flatMap((each) => [each.label, each.figure])];
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={spoken.join(' ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'center',
        padding: space.card,
        borderRadius: radius.hero,
        backgroundColor: look.page as HexColor,
      }}
    >
      <TextWidget
        text={headline}
        style={{
          fontSize: typography.figure.fontSize,
          fontWeight: 'bold',
          color: look.accent as HexColor,
        }}
      />
      {caption(content.caption, look.text)}
      {bars.map((each) => bar(each, look.text))}
    </FlexWidget>
  );
}
