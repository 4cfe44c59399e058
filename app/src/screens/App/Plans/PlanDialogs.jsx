import { FloorChoice, PinChoice, PinList } from '../../../components/organisms/PinDialogs';

/** Whichever of the plan's dialogs `dialog.name` names. Each closes once something is chosen. */
export function PlanDialogs({ dialog: { name, ...props }, plans, pins, work, onClose }) {
  const closing = (act) => (chosen) => {
    onClose();
    act(chosen);
  };
  const shared = { plans, pins, floorPlanId: work.plan.id, onClose, ...props };
  if (name === 'floors') return <FloorChoice {...shared} onChoose={closing(work.changeFloor)} />;
  if (name === 'list') return <PinList {...shared} onChoose={closing(work.jumpTo)} />;
  return <PinChoice {...shared} onChoose={closing(work.open)} onZoom={closing(work.zoomTo)} />;
}
