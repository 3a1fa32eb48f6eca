import { useText } from '../../stores/language';
import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { Banner } from '../../components/kit/Banner';
import { Rows } from '../../components/kit/Rows';
import { Hint } from '../../components/kit/Text';
import { CustomerContact } from '../../components/account/CustomerContact';

/** A pending request, as staff see it. */
export function DeletionCard({ request, disabled, onComplete }) {
  const text = useText();
  return (
    <Card>
      <CustomerContact customer={request.customer} />
      <Rows
        rows={[
          [text.labels.email, request.customer.email],
          [text.deletions.reason, request.reason],
        ]}
      />
      <Hint>{text.deletions.asked(request.created_at)}</Hint>
      {request.has_active_shipment && <Banner tone="warning" message={text.deletions.heldUp} />}
      <Button
        look="cautious"
        label={text.deletions.complete}
        disabled={disabled || request.has_active_shipment}
        onPress={onComplete}
      />
    </Card>
  );
}
