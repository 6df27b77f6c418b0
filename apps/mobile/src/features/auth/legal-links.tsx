import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useServices } from '../../platform/services-context';
import { TextButton } from '../../ui/button';
import { Row } from '../../ui/layout';

/** Links to the operator's terms and privacy policy, where the build names them. */
export function LegalLinks(): ReactNode {
  const { termsUrl, privacyUrl } = useServices().config;
  const links = [
    { label: 'Terms', url: termsUrl },
    { label: 'Privacy', url: privacyUrl },
  ];
  return (
    <Row gap={16} justify="center">
      {links.map(({ label, url }) =>
        url ? (
          <TextButton
            key={label}
            label={label}
            size="small"
            color="textSecondary"
            onPress={() => void Linking.openURL(url)}
          />
        ) : null,
      )}
    </Row>
  );
}
