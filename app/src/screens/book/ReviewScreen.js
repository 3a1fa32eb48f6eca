import { useActiveBookings } from '../../api/bookings';
import { useOperator } from '../../api/operator';
import { useSailings } from '../../api/sailings';
import { Banner } from '../../components/kit/Banner';
import { ClassAdvice } from '../../components/vehicle/ClassAdvice';
import { EarlierAttempt } from '../../components/draft/EarlierAttempt';
import { FareChangedSheet } from './FareChangedSheet';
import { ReviewTicket } from './ReviewTicket';
import { StepFrame } from './StepFrame';
import { takesBookings } from '@seberang/domain/tariff';
import { editDraft } from '../../stores/draft';
import { useText } from '../../stores/language';
import { useReview } from './useReview';

export function ReviewScreen({ navigation }) {
  const text = useText();
  const review = useReview(navigation);
  const { tariff, fields, price, button, confirm } = review;
  const sailings = useSailings().data;
  const operator = useOperator().data;
  const active = useActiveBookings();
  const toStep = (step, label) => ({ label, onPress: () => navigation.popTo(step) });

  return (
    <StepFrame
      step="Review"
      tariff={tariff}
      fields={fields}
      offlineText={text.review.offline}
      button={{ ...button, label: text.review.confirm, onPress: confirm }}
    >
      {review.unsure && (
        <Banner
          urgent
          tone="warning"
          title={text.review.unsureTitle}
          message={text.review.unsure}
        />
      )}
      {review.missed && (
        <Banner urgent tone="danger" title={text.review.missedTitle} message={text.review.missed} />
      )}
      {review.refusal && <Banner urgent tone="danger" message={review.refusal} />}
      {review.dateError && (
        <Banner
          urgent
          tone="danger"
          message={review.dateError}
          action={toStep('Route', text.review.changeDate)}
        />
      )}
      {tariff.data && !price && (
        <Banner
          urgent
          tone="danger"
          message={text.messages.noFare}
          action={
            takesBookings(tariff.data, fields.route_id)
              ? toStep('Vehicle', text.review.changeClass)
              : toStep('Route', text.review.changeRoute)
          }
        />
      )}
      <EarlierAttempt active={active.data} />
      <ClassAdvice tariff={tariff.data} fields={fields} onChange={editDraft} />
      <ReviewTicket
        fields={fields}
        locked={button.busy}
        sailings={sailings}
        operator={operator}
        onEdit={navigation.popTo}
      />
      {review.fareChange && (
        <FareChangedSheet
          {...review.fareChange}
          write={{ button }}
          onConfirm={confirm}
          onClose={review.dismissFareChange}
        />
      )}
    </StepFrame>
  );
}
