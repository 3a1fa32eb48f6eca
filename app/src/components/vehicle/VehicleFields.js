import { ClassAdvice } from './ClassAdvice';
import { ColourField } from './ColourField';
import { MakeAndModel } from './MakeAndModel';
import { PlateField } from './PlateField';
import { SizeField } from './SizeField';

/**
 * A vehicle's class, plate, make, model and colour. `form` comes from `useFields`; its values also
 * hold `route_id` and `vehicle_type`, and its changes go through `editEntry`. `active` is the
 * customer's other active bookings. A booking that is made has its `typeFixed`.
 */
export const VehicleFields = ({ form, tariff, active, typeFixed }) => (
  <>
    <SizeField form={form} tariff={tariff} />
    <PlateField form={form} active={active} />
    <MakeAndModel key={form.values.vehicle_type} form={form} tariff={tariff} />
    <ClassAdvice
      tariff={tariff}
      fields={form.values}
      onChange={form.change}
      typeFixed={typeFixed}
    />
    <ColourField form={form} />
  </>
);
