import { useActiveBookings } from '../../api/bookings';
import { useOperator } from '../../api/operator';
import { Banner } from '../../components/kit/Banner';
import { ClassAdvice } from '../../components/vehicle/ClassAdvice';
import { Attempts } from '../../components/draft/Attempts';
import { ClosedRoute } from './ClosedRoute';
import { DropoffNews } from './DropoffNews';
import { FareChangedSheet } from './FareChangedSheet';
import { ReviewTicket } from './ReviewTicket';
import { StepFrame } from './StepFrame';
import { isClosed } from '@seberang/domain/tariff';
import { editDraft } from '../../stores/draft';
import { useText } from '../../stores/language';
import { useReview } from './useReview';

export function ReviewScreen({ navigation }) {
  const text = useText();
  const review = useReview(navigation);
  const { tariff, fields, choice, held, button, confirm } = review;
  const { price } = held;
  const operator = useOperator().data;
  const active = useActiveBookings();
  const toStep = (step, label) => ({ label, onPress: () => navigation.popTo(step) });

  return (
    <StepFrame
      step="Review"
      tariff={tariff}
      fields={fields}
      was={held.was}
      offlineText={text.review.offline}
      button={{ ...button, label: text.review.confirm, onPress: () => confirm(price) }}
    >
      <Attempts urgent active={active.data} />
      {review.refusal && <Banner urgent tone="danger" message={review.refusal} />}
      {review.dateError && (
        <Banner
          urgent
          tone="danger"
          message={review.dateError}
          action={toStep('Route', text.review.changeDate)}
        />
      )}
      {!review.dateError && (
        <DropoffNews
          choice={choice}
          locked={button.busy}
          onChange={() => navigation.popTo('Route')}
        />
      )}
      <ClosedRoute
        tariff={tariff.data}
        fields={fields}
        onChange={() => navigation.popTo('Route')}
      />
      {!price && !isClosed(tariff.data, fields) && (
        <Banner
          urgent
          tone="danger"
          message={text.messages.noFare}
          action={toStep('Vehicle', text.review.changeClass)}
        />
      )}
      <ClassAdvice tariff={tariff.data} fields={fields} locked={button.busy} onChange={editDraft} />
      <ReviewTicket
        fields={fields}
        locked={button.busy}
        sailing={choice.chosen}
        operator={operator}
        onEdit={navigation.popTo}
      />
      {held.asking && (
        <FareChangedSheet
          was={held.was}
          price={price}
          write={{ button }}
          onConfirm={confirm}
          onClose={held.stopAsking}
        />
      )}
    </StepFrame>
  );
}
