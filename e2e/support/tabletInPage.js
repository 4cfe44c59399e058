/** A handle on the tablet that a technician's page has open, to log work faster than a form can. */
export const tabletIn = (page) =>
  page.evaluateHandle(() => {
    const root = document.getElementById('root');
    const key = Object.keys(root).find((name) => name.startsWith('__reactContainer'));
    let fiber = root[key].stateNode.current;
    const rest = [];
    while (!fiber.memoizedProps?.value?.photos?.stage) {
      rest.push(...[fiber.sibling, fiber.child].filter(Boolean));
      fiber = rest.pop();
    }
    return fiber.memoizedProps.value;
  });
