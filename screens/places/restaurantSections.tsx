import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { List, ListRow } from '@/components/List';
import { MapPin } from '@/components/MapPin';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { OSM_COPYRIGHT_URL, OSM_CREDIT } from '@/lib/account/legal';
import { formatPhone } from '@/lib/account/phone';
import { describeBudget } from '@/lib/places/budget';
import { dietFitsOf, type DietFit } from '@/lib/places/dietFits';
import { DIET_LABELS } from '@/lib/places/diets';
import { GUIDE_NAME, GUIDE_TIER_LABELS } from '@/lib/places/guide';
import { describeHours } from '@/lib/places/hours';
import type { Position } from '@/lib/places/landmarks';
import type { PlaceFacts, Restaurant } from '@/lib/places/restaurant';
import {
  ASPECT_LABELS,
  ASPECTS,
  averageRating,
  type ReviewSummary,
} from '@/lib/reviews/summary';
import { countOf } from '@/lib/text';
import { backend } from '@/services/backend';
import { callNumber, openDirections, openLink } from '@/services/otherApps';
import { colors } from '@/theme';
import { toastError } from '@/utils/toasts';

type WhereaboutsProps = Position & {
  name: string;
  address: string | null;
  district: string;
};

export function Whereabouts(place: WhereaboutsProps) {
  return (
    <>
      <MapPin {...place} hasMapsKey={backend().config.hasMapsKey} />
      <Button
        small
        kind="tinted"
        tone="sky"
        icon="directions"
        label="Directions"
        onPress={() => openDirections(place).catch(toastError)}
      />
    </>
  );
}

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

const BASES: Record<DietFit['basis'], string> = {
  source: 'Listed on OpenStreetMap',
  diners: 'Ticked by verified diners',
  likely: 'Likely, going by the cuisine',
};

export function DietSection({ place }: { place: Restaurant }) {
  const fits = dietFitsOf(place);
  if (fits.length === 0) return null;
  return (
    <Section title="Dietary options">
      <List>
        {fits.map(({ diet, basis }) => (
          <ListRow
            key={diet}
            icon={basis === 'likely' ? 'help-outline' : 'check-circle'}
            title={DIET_LABELS[diet]}
            hint={BASES[basis]}
          />
        ))}
      </List>
      <Text variant="secondary" color="muted">
        For an allergy or a strict diet, ask the restaurant.
      </Text>
    </Section>
  );
}

export function AverageRatings({ reviews }: { reviews: ReviewSummary }) {
  if (reviews.count === 0) return null;
  return (
    <Card>
      <Row wrap style={styles.averages}>
        {ASPECTS.map((aspect) => (
          <Column
            key={aspect}
            accessible
            centered
            gap="none"
            testID={`average-${aspect}`}
          >
            <Row gap="xs">
              <Icon name="star" size={18} color={colors.star} />
              <Text variant="title" figures>
                {averageRating(reviews, aspect)?.toFixed(1)}
              </Text>
            </Row>
            <Text variant="secondary" color="muted">
              {ASPECT_LABELS[aspect]}
            </Text>
          </Column>
        ))}
      </Row>
      <Text variant="caption" color="muted" centered>
        From {countOf(reviews.count, 'verified review')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  averages: { justifyContent: 'space-around' },
});
