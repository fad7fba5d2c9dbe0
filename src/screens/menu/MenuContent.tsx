import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Menu } from '../../../core/api/menus';
import type { OrderLine } from '../../../core/api/orders';
import CartBar from '../../components/CartBar';
import OfflineBanner from '../../components/OfflineBanner';
import StatusBarBackground from '../../components/StatusBarBackground';
import { useIsOffline } from '../../connection/connectionState';
import { FloatingBarInsetContext } from '../../context/FloatingBarInsetContext';
import { useAddToCart } from '../../hooks/useAddToCart';
import { colors, spacing } from '../../theme';
import { ItemSheet, preloadSheets, SheetPreloader } from './lazySheets';
import MenuList from './MenuList';

interface MenuContentProps {
  menu: Menu;
  /** The item whose sheet is open at first. */
  initialItemId?: string;
}

export default function MenuContent({ menu, initialItemId }: MenuContentProps) {
  const safeArea = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const addToCart = useAddToCart();
  const [openItemId, setOpenItemId] = useState(initialItemId);
  const [cartBarHeight, setCartBarHeight] = useState(0);
  const openItem = menu.items.find(({ id }) => id === openItemId);
  useEffect(preloadSheets, []);

  function closeSheet() {
    setOpenItemId(undefined);
  }

  async function addLine(line: OrderLine) {
    const wasAdded = await addToCart(menu.restaurant, [line]);
    if (wasAdded) {
      closeSheet();
    }
    return wasAdded;
  }

  return (
    <View style={styles.screen}>
      {isOffline && <StatusBarBackground color="surface" />}
      <OfflineBanner />
      <FloatingBarInsetContext value={cartBarHeight}>
        <MenuList
          menu={menu}
          topInset={isOffline ? 0 : safeArea.top}
          onOpenItem={setOpenItemId}
        />
      </FloatingBarInsetContext>
      <View
        onLayout={event => setCartBarHeight(event.nativeEvent.layout.height)}
        style={[
          styles.cartBar,
          { paddingBottom: safeArea.bottom + spacing.md },
        ]}
      >
        <CartBar />
      </View>
      <SheetPreloader isTall />
      {openItem && (
        <ItemSheet
          key={openItem.id}
          item={openItem}
          onSubmit={addLine}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  cartBar: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: 0,
    left: spacing.gutter,
    pointerEvents: 'box-none',
  },
});
