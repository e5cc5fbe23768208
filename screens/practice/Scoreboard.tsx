import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { fitFontSize, LINE_HEIGHT_EM, PHRASE_GAP_EM } from './fitFontSize';
import type { Phrase } from './scoreboardViewModel';
import { Text } from '../../components/ui';
import { useTilt } from '../../hooks/useTilt';

/** Fills its parent with `phrases`. They stay upright on a phone that is propped sideways. */
export function Scoreboard({ phrases }: { phrases: Phrase[] }): ReactElement {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const rotationDeg = useTilt()?.rotationDeg ?? 0;
  const area = rotationDeg % 180 === 0 ? { width, height } : { width: height, height: width };
  const fontSize = fitFontSize(
    phrases.map(({ text }) => text),
    area,
  );

  return (
    <View
      className="flex-1 items-center justify-center"
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
    >
      <View
        accessible
        className="absolute justify-center"
        style={{
          ...area,
          gap: PHRASE_GAP_EM * fontSize,
          transform: [{ rotate: `${-rotationDeg}deg` }],
        }}
      >
        {phrases.map(({ text, color }) => (
          <Text
            key={text}
            variant="hero"
            color={color}
            allowFontScaling={false}
            className="text-center"
            style={{ fontSize, lineHeight: LINE_HEIGHT_EM * fontSize }}
          >
            {text}
          </Text>
        ))}
      </View>
    </View>
  );
}
