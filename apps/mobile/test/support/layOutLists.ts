import { ScrollView, View } from 'react-native';

export const LIST_HEIGHT = 600;
export const ROW_HEIGHT = 100;
const LIST_WIDTH = 390;

let latestList;

function reportLayout(view, height: number) {
  queueMicrotask(() => view.props.onLayout?.({ nativeEvent: { layout: { x: 0, y: 0, width: LIST_WIDTH, height } } }));
}

function createScrollEvent(y: number) {
  return {
    nativeEvent: { contentOffset: { x: 0, y }, layoutMeasurement: { width: LIST_WIDTH, height: LIST_HEIGHT } },
  };
}

/**
 * Does the native side's work for the views that mount from now on: each reports a size, and `scrollTo` causes a
 * scroll event. Without that, a LegendList renders no rows.
 */
export function layOutLists() {
  View.prototype.componentDidMount = function () {
    reportLayout(this, ROW_HEIGHT);
  };
  ScrollView.prototype.componentDidMount = function () {
    // Among scroll views, only a LegendList's has this prop.
    if (this.props.maintainVisibleContentPosition) latestList = { getProps: () => this.props };
    reportLayout(this, LIST_HEIGHT);
  };
  ScrollView.prototype.scrollTo = function ({ y }) {
    queueMicrotask(() => this.props.onScroll?.(createScrollEvent(y)));
  };
}

/** Drags the list that mounted last to the offset `y`. */
export function scrollList(y: number) {
  const props = latestList.getProps();
  props.onScrollBeginDrag(createScrollEvent(y));
  props.onScroll(createScrollEvent(y));
  props.onScrollEndDrag(createScrollEvent(y));
}
