// A FlatList mounts rows as they scroll into view, which makes a slow machine's browser drop frames.
// So every row is here, as bare elements, and the browser skips those that are out of sight.
import { memo, useDeferredValue } from 'react';
import { useTickRow } from './useTickRow';
import { colours, space, type } from '../../styles/theme';
import { singleTap } from '../../components/kit/doubleTap';
import { EmptyState } from '../../components/kit/EmptyState';
import { Icon } from '../../components/kit/Icon';
import { LastUpdated } from '../../components/kit/LastUpdated';
import { Pill } from '../../components/kit/Pill';
import { ScrollArea } from '../../components/kit/ScrollArea';

/** Rows are skipped in groups, since watching each costs more than it saves. */
const GROUP = 10;

const font = ({ fontSize, lineHeight, fontFamily }) => `${fontSize}/${lineHeight} ${fontFamily}`;

const STYLE = `
  .tick { display: flex; align-items: center; gap: ${space.m}px; width: 100%; padding: 6px ${space.m}px;
    border: 0; border-bottom: 1px solid ${colours.border}; background: ${colours.card}; text-align: left;
    cursor: pointer; outline-offset: -2px }
  .tick-group { content-visibility: auto; contain-intrinsic-height: auto ${GROUP * 3.5}rem }
  .tick:active { opacity: 0.7 }
  .tick-words { flex: 1; overflow: hidden; white-space: pre; text-overflow: ellipsis;
    font: ${font(type.small)}; color: ${colours.secondary} }
  .tick-words::first-line { font: ${font(type.strong)}; color: ${colours.heading} }`;

const TickRow = memo(function TickRow({ listKey, vehicle }) {
  const row = useTickRow(listKey, vehicle);
  return (
    <button
      className="tick"
      role="checkbox"
      aria-label={row.spoken}
      aria-checked={row.ticked}
      onClick={singleTap(row.toggle)}
    >
      <Icon name={row.icon} size={26} colour={row.ticked ? colours.accent : colours.secondary} />
      <span className="tick-words">{`${row.title}\n${row.detail}`}</span>
      {row.isNew && <Pill label={row.isNew} tone="warning" />}
    </button>
  );
});

const Groups = memo(function Groups({ listKey, vehicles }) {
  // A screenful is painted before the others are rendered.
  const length = Math.min(Math.ceil(vehicles.length / GROUP), useDeferredValue(Infinity, 2));
  return Array.from({ length }, (_, group) => (
    <div key={group} className="tick-group">
      {vehicles.slice(group * GROUP, (group + 1) * GROUP).map((vehicle) => (
        <TickRow key={vehicle.id} listKey={listKey} vehicle={vehicle} />
      ))}
    </div>
  ));
});

export const TickRows = ({ listKey, resource, header, empty }) => (
  <ScrollArea>
    {header}
    <LastUpdated resource={resource} />
    <style>{STYLE}</style>
    <div>
      <Groups listKey={listKey} vehicles={resource.data} />
      {resource.data.length === 0 && <EmptyState {...empty} />}
    </div>
  </ScrollArea>
);
