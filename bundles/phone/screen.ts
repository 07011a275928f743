import { noop } from 'es-toolkit';

export const FRAME = { x: 0, y: 0, width: 390, height: 844 };
export const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

const { x, y, width, height } = FRAME;

/** Of a stack of screens, only the top one is seen. */
const viewsOf = node => [
  node,
  ...node.children
    .slice(node.name === 'RNSScreenStack' ? -1 : 0)
    .flatMap(viewsOf),
];

const textOf = node =>
  viewsOf(node)
    .flatMap(view => (view.name === 'RCTRawText' ? view.props.text : []))
    .join('\n');

/** The tree that React commits through Fabric's UIManagerBinding. Nothing is laid out. */
export class Screen {
  private root = { props: {}, children: [] };

  readonly fabric = {
    createNode: (tag, name, _rootTag, props, handle) => ({
      tag,
      name,
      props: { ...props },
      handle,
      children: [],
    }),
    cloneNodeWithNewProps: (node, props) => ({
      ...node,
      props: { ...node.props, ...props },
    }),
    cloneNodeWithNewChildren: (node, children = []) => ({ ...node, children }),
    cloneNodeWithNewChildrenAndProps: (node, props) => ({
      ...this.fabric.cloneNodeWithNewProps(node, props),
      children: [],
    }),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set, child) => set.push(child),
    completeRoot: (_rootTag, children) => (this.root.children = children),
    registerEventHandler: handler => (this.dispatch = handler),
    dispatchCommand: noop,
    sendAccessibilityEvent: noop,
    configureNextLayoutAnimation: noop,
  };

  readonly dom = {
    linkRootNode: noop,
    measure: (_node, answer) => answer(x, y, width, height, x, y),
    measureInWindow: (_node, answer) => answer(x, y, width, height),
    measureLayout: (_node, _other, _fail, answer) =>
      answer(x, y, width, height),
  };

  get views() {
    return viewsOf(this.root);
  }

  get text() {
    return textOf(this.root);
  }

  /** The enabled control that has this label, or this line of text. */
  control(name) {
    return this.views.findLast(
      view =>
        view.props.accessible &&
        (view.props.focusable || /TextInput/.test(view.name)) &&
        !view.props.accessibilityState?.disabled &&
        (view.props.accessibilityLabel === name ||
          textOf(view).split('\n').includes(name)),
    );
  }

  send(view, type, event = {}) {
    this.dispatch(view.handle, type, { target: view.tag, ...event });
  }
}
