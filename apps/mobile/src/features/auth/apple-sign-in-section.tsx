import type { ReactNode } from 'react';
import type { AppleSignIn } from '../../platform/apple-sign-in';
import { ErrorText } from '../../ui/banner';
import { Column, Divider, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { BUTTON_HEIGHT, RADII } from '../../ui/theme/metrics';
import { useIsDarkTheme } from '../../ui/theme/theme';
import { useAppleSignIn } from './use-sign-in';

export function AppleSignInSection({ appleSignIn }: { appleSignIn: AppleSignIn }): ReactNode {
  const isDarkTheme = useIsDarkTheme();
  const request = useAppleSignIn();
  return (
    <Column gap={12}>
      <appleSignIn.Button
        isDarkTheme={isDarkTheme}
        height={BUTTON_HEIGHT}
        cornerRadius={RADII.button}
        onPress={() => request.send(appleSignIn)}
      />
      <ErrorText message={request.error} />
      <Row gap={12}>
        <Column fill>
          <Divider />
        </Column>
        <Text variant="footnote" color="textSecondary">
          or get a code by email
        </Text>
        <Column fill>
          <Divider />
        </Column>
      </Row>
    </Column>
  );
}
