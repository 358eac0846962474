import {View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {colors} from 'src/theme';

type Props = {height: number};

/** Two speech bubbles, a ticked task and a mug of tea. */
export function WelcomeArtwork({height}: Props) {
  return (
    <View aria-hidden>
      <Svg width="100%" height={height} viewBox="0 0 280 210">
        <Circle cx={140} cy={105} r={100} fill={colors.white} opacity={0.5} />
        <Circle cx={34} cy={100} r={5} fill={colors.accent} opacity={0.5} />
        <Circle cx={252} cy={52} r={7} fill={colors.warning} />
        <G strokeLinecap="round" strokeLinejoin="round">
          <Path
            d="M40 24h106a16 16 0 0 1 16 16v20a16 16 0 0 1-16 16H60a20 20 0 0 1-20-20z"
            fill={colors.white}
          />
          <Path
            d="M60 43h80M60 58h48"
            stroke={colors.reactionBorder}
            strokeWidth={6}
          />
          <Path
            d="M134 66h108v32a16 16 0 0 1-16 16h-92a16 16 0 0 1-16-16V82a16 16 0 0 1 16-16z"
            fill={colors.accent}
          />
          <Path
            d="M138 83h70M138 98h40"
            stroke={colors.white}
            strokeWidth={6}
          />
          <Path
            d="M208 100l4 4 8-9M219 103l1 1 8-9"
            stroke={colors.accentTint}
            strokeWidth={2.5}
            fill="none"
          />
          <Path
            d="M48 130h110a14 14 0 0 1 14 14v24a14 14 0 0 1-14 14H48a14 14 0 0 1-14-14v-24a14 14 0 0 1 14-14z"
            fill={colors.white}
          />
          <Circle cx={61} cy={156} r={14} fill={colors.success} />
          <Path
            d="M55 156l4 5 8-10"
            stroke={colors.white}
            strokeWidth={3.5}
            fill="none"
          />
          <Path d="M88 149h64" stroke={colors.text} strokeWidth={6} />
          <Path d="M88 164h38" stroke={colors.reactionBorder} strokeWidth={6} />
          <Path
            d="M226 158h4a10 10 0 0 1 0 20h-4"
            stroke={colors.text}
            strokeWidth={5}
            fill="none"
          />
          <Path
            d="M188 148h36a3 3 0 0 1 3 3v25a14 14 0 0 1-14 14h-14a14 14 0 0 1-14-14v-25a3 3 0 0 1 3-3z"
            fill={colors.text}
          />
          <Path
            d="M199 140c-5-6 5-8 0-14M213 140c-5-6 5-8 0-14"
            stroke={colors.fieldBorder}
            strokeWidth={3}
            fill="none"
          />
        </G>
      </Svg>
    </View>
  );
}
