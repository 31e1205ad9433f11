import { Modal, StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Type } from '@/components/Type';
import { colors, space } from '@/constants/tokens';
import { displayPrice, type Offer } from '../standIns/store';

export function PurchaseSheet({ productId, answer }: Offer) {
  return (
    <Modal transparent aria-label="Test store" onRequestClose={() => answer(false)}>
      <Card hero style={styles.sheet}>
        <Type variant="caption">Test store · no real money</Type>
        <Type variant="heading">{`${productId}, ${displayPrice(productId)}`}</Type>
        <Button tone="text" label="Confirm purchase" onPress={() => answer(true)} />
        <Button kind="plain" label="Cancel purchase" onPress={() => answer(false)} />
      </Card>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: { marginTop: 'auto', paddingBottom: space.huge, backgroundColor: colors.border },
});
