import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import {
  IoAdd,
  IoCloudUploadOutline,
  IoDownloadOutline,
  IoRestaurantOutline,
} from 'react-icons/io5';
import { getMenuQuery } from '../../api/menu';
import { useExportMenu } from '../../api/menuFiles';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import QueryState from '../../components/QueryState';
import Row from '../../components/Row';
import { showErrorToast } from '../../components/toasts';
import { useCurrentRestaurant } from '../../shell/useCurrentRestaurant';
import ImportDialog from './import/ImportDialog';
import ItemDialog, { type ItemDialogTarget } from './item/ItemDialog';
import MenuBrowser from './MenuBrowser';

export default function MenuPage() {
  const { restaurant, role } = useCurrentRestaurant();
  const menuQuery = useQuery(getMenuQuery(restaurant.id));
  const menuExport = useExportMenu(restaurant);
  const [itemTarget, setItemTarget] = useState<ItemDialogTarget | null>(null);
  const [isImporting, setIsImporting] = useState(false);
  const canEdit = role !== 'crew';
  const items = menuQuery.data?.items ?? [];

  const actions = (
    <Row>
      {items.length > 0 && (
        <Button
          icon={IoDownloadOutline}
          isLoading={menuExport.isPending}
          onClick={() =>
            menuExport.mutate(undefined, { onError: showErrorToast })
          }
        >
          Export CSV
        </Button>
      )}
      <Button icon={IoCloudUploadOutline} onClick={() => setIsImporting(true)}>
        Import CSV
      </Button>
      <Button
        variant="primary"
        icon={IoAdd}
        onClick={() => setItemTarget({ category: '' })}
      >
        Add item
      </Button>
    </Row>
  );

  return (
    <Page
      title="Menu"
      description={
        canEdit
          ? 'Travelers see changes at once. Past orders stay as they were.'
          : 'Switch off what has run out. A manager can change the rest.'
      }
      actions={canEdit && actions}
    >
      <QueryState query={menuQuery}>
        {menu =>
          menu.items.length > 0 ? (
            <MenuBrowser
              items={menu.items}
              canEdit={canEdit}
              onOpenItem={setItemTarget}
            />
          ) : (
            <EmptyState
              icon={IoRestaurantOutline}
              title="No items yet"
              hint={
                canEdit
                  ? 'Add your first item, or import a spreadsheet with a name and a price in each row.'
                  : 'Ask a manager to add the menu.'
              }
            />
          )
        }
      </QueryState>
      {itemTarget && (
        <ItemDialog
          {...itemTarget}
          menuItems={items}
          onClose={() => setItemTarget(null)}
        />
      )}
      {isImporting && <ImportDialog onClose={() => setIsImporting(false)} />}
    </Page>
  );
}
