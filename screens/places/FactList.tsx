import { Icon } from '@/components/Icon';
import { List, ListRow } from '@/components/List';
import { Section } from '@/components/Section';
import { formatPhone } from '@/lib/account/phone';
import { describeBudget } from '@/lib/places/budget';
import { OSM_COPYRIGHT_URL, OSM_CREDIT } from '@/lib/places/credits';
import { GUIDE_NAME, GUIDE_TIER_LABELS } from '@/lib/places/guide';
import { describeHours } from '@/lib/places/hours';
import type { PlaceFacts } from '@/lib/places/restaurant';
import { callNumber, openLink } from '@/services/otherApps';
import { toastError } from '@/utils/toasts';

const linkTo = (url: string) => ({
  trailing: <Icon name="open-in-new" size={18} />,
  onPress: () => openLink(url).catch(toastError),
});

const dial = (phone: string) => ({
  hint: formatPhone(phone),
  onPress: () => callNumber(phone).catch(toastError),
});

export function FactList({ place }: { place: PlaceFacts }) {
  const { hours, budget, phone, seats, website, guide, osmIds } = place;
  const unlisted = place.isChain ? 'Varies by branch' : 'Not listed';
  return (
    <Section title="Good to know">
      <List>
        <ListRow
          icon="schedule"
          title="Hours"
          hint={hours ? describeHours(hours).join('\n') : unlisted}
        />
        <ListRow
          icon="payments"
          title="Price"
          hint={budget ? describeBudget(budget) : unlisted}
        />
        <ListRow
          icon="call"
          title="Phone"
          hint={unlisted}
          {...(phone && dial(phone))}
        />
        {seats !== null && (
          <ListRow icon="chair-alt" title="Seats" hint={String(seats)} />
        )}
        {website !== null && (
          <ListRow
            icon="language"
            title="Website"
            hint={website.split('/')[2]}
            {...linkTo(website)}
          />
        )}
        {guide && (
          <ListRow
            icon="menu-book"
            title={`${GUIDE_NAME} ${guide.year}`}
            hint={`${GUIDE_TIER_LABELS[guide.tier]} · Read its review`}
            {...linkTo(guide.url)}
          />
        )}
        {osmIds.length > 0 && (
          <ListRow
            icon="info-outline"
            title="Check before you go"
            hint={`Details may be out of date.\n${OSM_CREDIT}`}
            {...linkTo(OSM_COPYRIGHT_URL)}
          />
        )}
      </List>
    </Section>
  );
}
