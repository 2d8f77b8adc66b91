// Stands in for Fabric: it keeps the tree of native views that React commits, and lays out nothing.

export const WINDOW = { x: 0, y: 0, width: 390, height: 844 };
export const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** A stack shows its last screen, and the tabs their active one. */
function* inSight(view) {
  if (view.props.activityState === 0) return;
  yield view;
  const { name, children } = view;
  for (const child of name === 'RNSScreenStack' ? children.slice(-1) : children)
    yield* inSight(child);
}

const textOf = view =>
  view.name === 'RCTRawText'
    ? view.props.text
    : view.children.map(textOf).join('');

export function createScreen() {
  const root = { props: {}, children: [] };
  let handleEvent;
  const send = ({ handle, tag }, type, event) =>
    handleEvent(handle, type, { target: tag, ...event });
  const clone = (view, props, children) => ({
    ...view,
    props: { ...view.props, ...props },
    children,
  });
  const measure = (_, done) => done(0, 0, WINDOW.width, WINDOW.height, 0, 0);

  const manager = {
    registerEventHandler: handler => void (handleEvent = handler),
    createNode(tag, name, _root, props, handle) {
      const view = { tag, name, props: { ...props }, handle, children: [] };
      if (name === 'RNCSafeAreaProvider')
        setImmediate(send, view, 'topInsetsChange', {
          insets: INSETS,
          frame: WINDOW,
        });
      return view;
    },
    cloneNodeWithNewProps: (view, props) =>
      clone(view, props, [...view.children]),
    cloneNodeWithNewChildren: view => clone(view, {}, []),
    cloneNodeWithNewChildrenAndProps: (view, props) => clone(view, props, []),
    appendChild: (view, child) => view.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (views, view) => views.push(view),
    completeRoot: (_, views) => void (root.children = views),
    measure,
    measureInWindow: measure,
    dispatchCommand() {},
    setNativeProps() {},
    setIsJSResponder() {},
  };

  return {
    manager,
    texts: () =>
      [...inSight(root)].filter(({ name }) => name === 'RCTText').map(textOf),
    /** The uppermost view that a screen reader would call by this name. */
    find: name =>
      [...inSight(root)].findLast(
        view =>
          view.props.accessibilityLabel === name ||
          (view.name === 'RCTText' && textOf(view) === name),
      ),
    tap(view) {
      const place = { pageX: 9, pageY: 9, locationX: 9, locationY: 9 };
      const touch = {
        ...place,
        identifier: 0,
        target: view.tag,
        timestamp: performance.now(),
      };
      const event = { ...touch, changedTouches: [touch] };
      send(view, 'topTouchStart', { ...event, touches: [touch] });
      send(view, 'topTouchEnd', { ...event, touches: [] });
    },
    type: (view, text) => send(view, 'topChange', { text, eventCount: 1 }),
  };
}
