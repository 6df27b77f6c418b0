import { emailSchema } from '@tracker/core';
import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { useAccountManager } from '../../data/account/account-context';
import { useServices } from '../../platform/services-context';
import { Banner } from '../../ui/banner';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Logo } from '../../ui/logo';
import { Barbell } from '../../ui/plates/barbell';
import { Pressable } from '../../ui/pressable';
import { Screen } from '../../ui/screen';
import { useSafeHeight } from '../../ui/screen-height';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { RADII, SCREEN_MARGIN, TOUCH_TARGET } from '../../ui/theme/metrics';
import { createStyles, useColors } from '../../ui/theme/theme';
import { AppleSignInSection } from './apple-sign-in-section';
import { LegalLinks } from './legal-links';
import { useRequestCode } from './use-sign-in';

const HERO_PLATES = [25, 20, 15, 10];
const HERO_VIEW = { x: 150, width: 236, height: 208 };
/** The height that the rest of the screen needs. */
const FORM_HEIGHT = 410;
const BANNER_HEIGHT = 92;
/** The narrowest screen, at 100% text size, that fits the first line of the headline in display type. */
const MIN_LARGE_HEADLINE_WIDTH = 384;

function Hero({ hasBanner }: { hasBanner: boolean }): ReactNode {
  const { width } = useWindowDimensions();
  const height = useSafeHeight() - (hasBanner ? BANNER_HEIGHT : 0);
  const scale = Math.min(width / HERO_VIEW.width, Math.max(120, height - FORM_HEIGHT) / HERO_VIEW.height);
  return (
    <Column justify="center" style={{ flexGrow: 1, marginHorizontal: -SCREEN_MARGIN, marginVertical: -12 }}>
      <Barbell
        plates={HERO_PLATES}
        unit="kg"
        viewBox={`${HERO_VIEW.x} 0 ${HERO_VIEW.width} ${HERO_VIEW.height}`}
        style={{ width: scale * HERO_VIEW.width, height: scale * HERO_VIEW.height }}
      />
    </Column>
  );
}

function Headline(): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const variant = width < MIN_LARGE_HEADLINE_WIDTH * fontScale ? 'largeTitle' : 'display4';
  return (
    <Text role="heading" variant={variant}>
      Every lift. Every&nbsp;lap.{'\n'}
      <Text variant={variant} color="accent">
        One score.
      </Text>
    </Text>
  );
}

function EmailForm(): ReactNode {
  const styles = useStyles();
  const { onAccent } = useColors();
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);
  const codeRequest = useRequestCode((email) =>
    router.push({ pathname: '/sign-in-code', params: { email } }),
  );

  function submitEmail(): void {
    const email = emailSchema.safeParse(text);
    setIsInvalid(!email.success);
    if (email.success) codeRequest.send(email.data);
  }

  return (
    <TextField
      label="Email"
      isLabelHidden
      icon={Mail}
      placeholder="you@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="send"
      value={text}
      onChangeText={setText}
      onSubmitEditing={submitEmail}
      error={isInvalid ? 'Enter an email address, such as you@example.com.' : codeRequest.error}
      trailing={
        <Pressable
          aria-label="Send code"
          aria-busy={codeRequest.isPending}
          onPress={submitEmail}
          style={styles.sendButton}
        >
          {codeRequest.isPending ? (
            <ActivityIndicator color={onAccent} />
          ) : (
            <Icon icon={ArrowRight} color="onAccent" />
          )}
        </Pressable>
      }
    />
  );
}

export function SignInScreen(): ReactNode {
  const styles = useStyles();
  const { appleSignIn } = useServices();
  const isTokenRefused = useStore(useAccountManager().state, (state) => state.isTokenRefused);
  return (
    <Screen gap={12}>
      <Row gap={8} style={styles.brand}>
        <Logo size={30} />
        <Text variant="title3">Strength Tracker</Text>
      </Row>
      {isTokenRefused && (
        <Banner
          icon={LockKeyhole}
          title="Please sign in again"
          message="Your training is still on this phone and will sync once you’re back."
        />
      )}
      <Hero hasBanner={isTokenRefused} />
      <Column gap={4} style={styles.pitch}>
        <Headline />
        <Text color="textSecondary">
          Log strength and cardio in one place, and see what is making you fitter.
        </Text>
      </Column>
      {appleSignIn ? (
        <AppleSignInSection appleSignIn={appleSignIn} />
      ) : (
        <Text variant="footnote" color="textSecondary">
          Sign in or create an account with a code by email.
        </Text>
      )}
      <Column>
        <EmailForm />
        <LegalLinks />
      </Column>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  brand: { paddingTop: 10 },
  pitch: { paddingBottom: 12 },
  sendButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADII.control,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
}));
