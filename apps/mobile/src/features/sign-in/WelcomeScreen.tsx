import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LANGUAGE_NAMES, useLanguage } from '../../i18n/language.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { usePreference } from '../../state/preferences.ts';
import { Button } from '../../ui/Button.tsx';
import { CurrencyIcon } from '../../ui/CurrencyIcon.tsx';
import { GradientBackground, RingPattern } from '../../ui/GradientBackground.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { useIsCompact } from '../../ui/theme.ts';
import { SIZES } from '../../ui/tokens.ts';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [, setLanguage] = usePreference('language');
  const otherLanguage = useLanguage() === 'en' ? 'es' : 'en';

  return (
    <GradientBackground gradient="personal" style={styles.screen}>
      <ScrollView
        bounces={false}
        contentContainerStyle={[styles.content, { paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, 8) }]}
      >
        <Row fillsHeight justify="center" style={styles.logo}>
          <RingPattern />
          <CurrencyIcon currency="USD" size={88} />
          <View style={styles.overlappingCoin}>
            <CurrencyIcon currency="BTC" size={88} />
          </View>
        </Row>
        <Column gap={12}>
          <Text variant={useIsCompact() ? 'title' : 'hero'} role="heading" color="white">
            {t('signIn.headline')}
          </Text>
          <Text variant="heading" weight="regular" color="onGradientMuted">
            {t('signIn.tagline')}
          </Text>
        </Column>
        <Column gap={4}>
          <Button variant="onGradient" label={t('signIn.start')} onPress={() => navigation.navigate('Phone')} />
          <Button
            variant="linkOnGradient"
            icon={Languages}
            label={LANGUAGE_NAMES[otherLanguage]}
            onPress={() => setLanguage(otherLanguage)}
          />
        </Column>
      </ScrollView>
    </GradientBackground>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SIZES.screenPadding, gap: 28, overflow: 'hidden' },
  logo: { minHeight: 160, marginTop: 16 },
  overlappingCoin: { marginLeft: -16 },
});
