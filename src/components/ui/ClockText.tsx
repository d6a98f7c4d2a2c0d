import { Text as NativeText } from 'react-native';
import { useTextScale } from '@/hooks/useTextScale';
import { fonts, getScaledTextStyle, type TextVariant } from '@/theme/typography';
import { Text, type TextProps } from './Text';

/** The am or pm of `formatClockTime`, which follows a no-break space. */
const DAY_PERIOD_PATTERN = /(\u00a0[^\d–]+)/;
const DAY_PERIOD_SCALE = 0.65;

interface ClockTextProps extends Omit<TextProps, 'children'> {
  text: string;
  variant: TextVariant;
}

/** Clock times with a smaller am and pm, so that a range fits where its 24-hour form does. */
export function ClockText({ text, variant, ...props }: ClockTextProps) {
  const fontSize = getScaledTextStyle(variant, useTextScale()).fontSize * DAY_PERIOD_SCALE;
  const parts = text.split(DAY_PERIOD_PATTERN).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <NativeText
        key={index}
        allowFontScaling={false}
        style={{ fontFamily: fonts.medium, fontSize }}
      >
        {part}
      </NativeText>
    ),
  );
  return (
    <Text variant={variant} {...props}>
      {parts}
    </Text>
  );
}
