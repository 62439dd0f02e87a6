/** Groups such as `(app)`, and `index`, are not part of a route's URL. */
function isUrlSegment(segment: string): boolean {
  return segment !== '.' && segment !== 'index' && !segment.startsWith('(');
}

/** True if the file `routeKey`, such as `./(app)/jobs/[id].tsx`, matches `pathname`, such as `/jobs/42`. */
export function isRouteAtPath(routeKey: string, pathname: string): boolean {
  const routeSegments = routeKey.replace('.tsx', '').split('/').filter(isUrlSegment);
  const pathSegments = pathname.split('/').filter(Boolean);
  return (
    routeSegments.length === pathSegments.length &&
    routeSegments.every((segment, index) => segment.startsWith('[') || segment === pathSegments[index])
  );
}
