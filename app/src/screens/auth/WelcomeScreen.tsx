import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { ThaliArtwork } from '../../components/Account/ThaliArtwork';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { Screen } from '../../components/Screen';
import { colors } from '../../constants/colors';
import { spacing } from '../../constants/layout';
import { MAX_FIXED_FONT_SCALE } from '../../constants/typography';
import type { AuthScreenProps } from '../../navigation/auth.types';

export function WelcomeScreen({ navigation }: AuthScreenProps<'Welcome'>): ReactElement {
  const wordmarkProps = { maxFontSizeMultiplier: MAX_FIXED_FONT_SCALE, style: styles.wordmark };
  return (
    <Screen>
      <Column style={styles.heading}>
        <AppText role="heading" variant="readout" {...wordmarkProps}>
          Kato
          <AppText variant="readout" color="primary" {...wordmarkProps}>
            ri
          </AppText>
        </AppText>
        <AppText variant="title" weight="regular" color="textSecondary">
          Know what's on your thali.{'\n'}Snap it, say it or type it.
        </AppText>
      </Column>

      <View aria-hidden style={styles.artwork}>
        <View style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
            <Polygon points="0,26 100,0 100,74 0,100" fill={colors.primarySurface} />
            <Polygon points="0,33 100,7 100,60 0,86" fill={colors.brand} />
            <Polygon points="0,36 100,10 100,68 0,94" fill={colors.primary} />
          </Svg>
        </View>
        <View style={styles.thali}>
          <ThaliArtwork />
        </View>
      </View>

      <Button
        label="Create account"
        size="large"
        onPress={() => navigation.navigate('SignIn', { mode: 'signUp' })}
      />
      <Button
        label="Sign in"
        size="large"
        variant="outline"
        onPress={() => navigation.navigate('SignIn', { mode: 'signIn' })}
      />
      <AppText variant="caption" color="textMuted" align="center">
        Your diary is yours. Export or delete it any time.
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.sm, paddingTop: spacing.xl },
  wordmark: { fontSize: 56, lineHeight: 72 },
  artwork: { flexGrow: 1, minHeight: 240, marginHorizontal: -spacing.lg },
  thali: { position: 'absolute', top: 0, bottom: 0, left: spacing.xl, right: spacing.xl },
});
