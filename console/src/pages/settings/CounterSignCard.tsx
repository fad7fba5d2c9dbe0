import { useQuery } from '@tanstack/react-query';
import { toDataURL } from 'qrcode';
import { IoPrintOutline } from 'react-icons/io5';
import { fetchMenuUrl } from '../../api/menu';
import Button from '../../components/Button';
import Card from '../../components/Card';
import PrintArea from '../../components/PrintArea';
import QueryState from '../../components/QueryState';
import { useCurrentRestaurant } from '../../shell/useCurrentRestaurant';
import CounterSign from './CounterSign';
import styles from './Settings.module.css';

const QR_PIXELS_PER_MODULE = 16;

async function loadMenuLink(restaurantId: string) {
  const menuUrl = await fetchMenuUrl(restaurantId);
  return {
    menuUrl,
    qrImageUrl: await toDataURL(menuUrl, { scale: QR_PIXELS_PER_MODULE }),
  };
}

export default function CounterSignCard() {
  const { restaurant } = useCurrentRestaurant();
  const linkQuery = useQuery({
    queryKey: ['menuLink', restaurant.id],
    queryFn: () => loadMenuLink(restaurant.id),
  });

  return (
    <Card
      title="Counter sign"
      description="Its code opens your menu in any phone's browser."
    >
      <QueryState query={linkQuery}>
        {({ menuUrl, qrImageUrl }) => {
          const sign = (
            <CounterSign restaurant={restaurant} qrImageUrl={qrImageUrl} />
          );
          return (
            <>
              {sign}
              <PrintArea>{sign}</PrintArea>
              <Button icon={IoPrintOutline} onClick={() => window.print()}>
                Print sign
              </Button>
              <a
                href={menuUrl}
                target="_blank"
                rel="noreferrer"
                className={styles.menuLink}
              >
                Open your menu
              </a>
            </>
          );
        }}
      </QueryState>
    </Card>
  );
}
