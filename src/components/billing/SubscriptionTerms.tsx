import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { STORES } from '../../constants/stores';
import type { Billing } from '../../device/billingDevices';
import { useToast } from '../../hooks/useToast';
import { space } from '../../theme/tokens';
import { AppText, Touchable } from '../ui';

export function SubscriptionTerms({
  billing,
}: {
  billing: Billing;
}): ReactElement {
  const { showError } = useToast();
  const storeName = STORES[billing.store].name;
  const renderLink = (label: string, url: string): ReactElement => (
    <Touchable
      role="link"
      onPress={() => Linking.openURL(url).catch(showError)}
      style={styles.link}
    >
      <AppText variant="captionBold" tone="accent">
        {label}
      </AppText>
    </Touchable>
  );
  return (
    <View>
      <AppText variant="caption" tone="quiet">
        {`Your ${storeName} account is charged when you confirm. Pro renews automatically at the price shown unless you cancel in your ${storeName} subscriptions at least 24 hours before the month or year ends.`}
      </AppText>
      <View style={styles.links}>
        {renderLink('Terms of Use', billing.legalUrls.terms)}
        {renderLink('Privacy Policy', billing.legalUrls.privacy)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl },
  link: { justifyContent: 'center' },
});
