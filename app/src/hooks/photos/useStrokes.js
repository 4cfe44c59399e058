import { marksSchema } from '@bmf/rules/entrySchemas';
import { validate } from '@bmf/rules/validate';
import { useReducer } from 'react';

function reducer({ past, marks, future }, action) {
  switch (action.type) {
    case 'undo':
      return { past: past.slice(0, -1), marks: past.at(-1), future: [marks, ...future] };
    case 'redo':
      return { past: [...past, marks], marks: future[0], future: future.slice(1) };
    case 'clear':
      return { past: [...past, marks], marks: [], future: [] };
    default: {
      const { value, errors } = validate(marksSchema, { marks: [...marks, action.stroke] });
      if (errors) return { past, marks, future, refusal: errors.marks };
      return { past: [...past, marks], marks: value.marks, future: [] };
    }
  }
}

/** A photo's marks, with undo and redo. Undo also reaches the strokes saved earlier. */
export function useStrokes(saved) {
  const [{ past, marks, future, refusal }, dispatch] = useReducer(reducer, saved, (strokes) => ({
    past: strokes.map((_, count) => strokes.slice(0, count)),
    marks: strokes,
    future: [],
  }));
  return {
    marks,
    refusal,
    isChanged: JSON.stringify(marks) !== JSON.stringify(saved),
    add: (stroke) => dispatch({ type: 'add', stroke }),
    undo: past.length > 0 ? () => dispatch({ type: 'undo' }) : null,
    redo: future.length > 0 ? () => dispatch({ type: 'redo' }) : null,
    clear: marks.length > 0 ? () => dispatch({ type: 'clear' }) : null,
  };
}
