import { Banner } from '../components/kit/Banner';
import { ClassAdvice } from '../components/shipment/ClassAdvice';
import { FareChangedSheet } from '../components/shipment/FareChangedSheet';
import { ReviewTicket } from '../components/shipment/ReviewTicket';
import { StepFrame } from '../components/shipment/StepFrame';
import { useText } from '../stores/language';
import { DOUBLE_TAP_MS } from '../config/timing';
import { useReview } from '../hooks/useReview';
import { useDebouncedValue } from '../hooks/useDebouncedValue';

export function ReviewScreen({ navigation }) {
  const text = useText();
  const review = useReview(navigation);
  const { tariff, fields, price, button, confirm } = review;
  // Confirm appears where the last step's button was, so a double tap there must not reach it.
  const held = useDebouncedValue(false, DOUBLE_TAP_MS, true);
  const toRoute = (label) => ({ label, onPress: () => navigation.popTo('Route') });

  return (
    <StepFrame
      step="Review"
      tariff={tariff}
      fields={fields}
      offlineText={text.review.offline}
      button={{ ...button, held, label: text.review.confirm, onPress: confirm }}
    >
      {review.unsure && (
        <Banner
          urgent
          tone="warning"
          title={text.review.unsureTitle}
          message={text.review.unsure}
        />
      )}
      {review.refusal && <Banner urgent tone="danger" message={review.refusal} />}
      {review.dateError && (
        <Banner
          urgent
          tone="danger"
          message={review.dateError}
          action={toRoute(text.review.changeDate)}
        />
      )}
      {!price && (
        <Banner
          urgent
          tone="danger"
          message={text.messages.noFare}
          action={toRoute(text.review.changeRoute)}
        />
      )}
      <ClassAdvice tariff={tariff.data} fields={fields} />
      <ReviewTicket fields={fields} price={price} onEdit={navigation.popTo} />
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
