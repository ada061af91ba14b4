import { matchesSearch, normalizeSearchText, type Scope } from '@repo/contracts';
import { formatCount } from '@repo/time';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { runIfOnline } from '../../../api/online';
import type { DeviceContact } from '../../../device/device-services';
import { Button, TextButton } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { GroupedList } from '../../../ui/grouped-list';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { SelectionMark } from '../../../ui/selection-mark';
import { ModalScreen } from '../../../ui/stack-screen';
import { SearchField } from '../../../ui/text-field';
import { SPACING } from '../../../ui/theme';
import { ClientScopeSection } from '../client-scope-section';
import { getContactTitle } from './import-report';
import type { ContactSelection } from './use-contact-import';

function buildSortedIndex(contacts: DeviceContact[]): { contact: DeviceContact; searchText: string }[] {
  return contacts
    .map((contact) => {
      const { email, phone } = contact;
      const fields = [getContactTitle(contact), email, phone, phone?.replace(/\D/g, '')];
      return { contact, searchText: normalizeSearchText(fields.join(' ')) };
    })
    .sort((first, second) => (first.searchText < second.searchText ? -1 : 1));
}

interface ContactPickerProps {
  contacts: DeviceContact[];
  onImport: (selection: ContactSelection) => void;
}

export function ContactPicker({ contacts, onImport }: ContactPickerProps): ReactNode {
  const [search, setSearch] = useState('');
  const [scope, setScope] = useState<Scope>('personal');
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const contactIndex = useMemo(() => buildSortedIndex(contacts), [contacts]);
  const matches = useMemo(
    () => contactIndex.filter(({ searchText }) => matchesSearch(searchText, search)).map(({ contact }) => contact),
    [contactIndex, search],
  );
  const areAllMatchesSelected = matches.length > 0 && matches.every(({ id }) => selectedIds.has(id));

  function setSelected(changedContacts: DeviceContact[], isSelected: boolean): void {
    const nextIds = new Set(selectedIds);
    for (const { id } of changedContacts) {
      if (isSelected) nextIds.add(id);
      else nextIds.delete(id);
    }
    setSelectedIds(nextIds);
  }

  return (
    <ModalScreen
      title="Contacts"
      actions={
        <TextButton
          label={areAllMatchesSelected ? 'Deselect all' : 'Select all'}
          weight="regular"
          disabled={matches.length === 0}
          onPress={() => setSelected(matches, !areAllMatchesSelected)}
        />
      }
      bottomBar={
        <Button
          label={
            selectedIds.size > 0 ? `Import ${formatCount(selectedIds.size, 'contact')}` : 'Select people to import'
          }
          disabled={selectedIds.size === 0}
          onPress={() =>
            runIfOnline(() => onImport({ contacts: contacts.filter(({ id }) => selectedIds.has(id)), scope }))
          }
        />
      }
    >
      <Column style={{ paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs }}>
        <SearchField placeholder="Search contacts" value={search} onChangeText={setSearch} />
      </Column>
      <GroupedList
        header={<ClientScopeSection value={scope} onChange={setScope} />}
        groups={[{ key: 'contacts', title: 'On this phone', trailing: String(matches.length), items: matches }]}
        getItemKey={({ id }) => id}
        emptyState={
          <EmptyState icon={SearchX} title="No matching contacts" message="Try part of a name or a number." />
        }
        renderItem={(contact) => (
          <ListRow
            isEmphasized
            role="checkbox"
            aria-checked={selectedIds.has(contact.id)}
            leading={<SelectionMark isSelected={selectedIds.has(contact.id)} />}
            title={getContactTitle(contact)}
            subtitle={contact.email || contact.phone || 'No email or phone number'}
            trailing={null}
            onPress={() => setSelected([contact], !selectedIds.has(contact.id))}
          />
        )}
      />
    </ModalScreen>
  );
}
