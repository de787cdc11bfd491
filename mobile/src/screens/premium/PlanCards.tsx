import { annualSavingPercent, type Plan } from '@rackmates/core/premium/plans';
import { Icon, Row, Tap, Text } from '../../components/ui';
import type { Product } from '../../services/billing/billing';
import { radius, space, themedStyles } from '../../theme';
import { PLAN_WORDS } from './planWords';

interface PlanCardsProps {
  products: Product[];
  chosen: Plan;
  onChoose: (plan: Plan) => void;
}

function termsOf({ plan, amount }: Product, products: Product[]) {
  const monthly = products.find((product) => product.plan === 'monthly')?.amount;
  const saving = plan === 'annual' && monthly ? annualSavingPercent({ annual: amount, monthly }) : 0;
  const { period } = PLAN_WORDS[plan];
  return saving > 0 ? `${period} · save ${saving}%` : period;
}

const LONG_PRICE = 7;

export function PlanCards({ products, chosen, onChoose }: PlanCardsProps) {
  const priceVariant = products.some(({ price }) => price.length > LONG_PRICE) ? 'heading' : 'figure';
  return (
    <Row role="radiogroup" aria-label="Plan" gap="sm" style={styles.plans}>
      {products.map((product) => {
        const isChosen = product.plan === chosen;
        const { name } = PLAN_WORDS[product.plan];
        const terms = termsOf(product, products);
        return (
          <Tap
            key={product.id}
            role="radio"
            aria-checked={isChosen}
            label={`${name}, ${product.price} ${terms}`}
            style={[styles.plan, isChosen && styles.chosen]}
            onPress={() => onChoose(product.plan)}
          >
            <Row spread>
              <Text variant="strong">{name}</Text>
              {isChosen && <Icon name="checkmark-circle" size={18} color="link" />}
            </Row>
            <Text variant={priceVariant}>{product.price}</Text>
            <Text variant="secondary" color="muted">
              {terms}
            </Text>
          </Tap>
        );
      })}
    </Row>
  );
}

const styles = themedStyles((palette) => ({
  plans: { alignItems: 'stretch' },
  plan: {
    flex: 1,
    gap: 2,
    paddingHorizontal: space.md,
    paddingVertical: 14,
    borderWidth: 2,
    borderColor: palette.line,
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.link },
}));
