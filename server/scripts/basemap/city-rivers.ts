import { type Bbox, boxHolds, milesBetween } from "@local-job-map/core/rules/distance";
import type { Position } from "geojson";

// Natural Earth's rivers are kilometres off at city scale: its Willamette misses downtown Portland.
// These courses are model-drawn from the known positions of bridges and confluences, as "latitude,longitude" pairs.
const COURSES = {
  Columbia: `45.644,-121.945 45.620,-122.020 45.590,-122.110 45.565,-122.195 45.553,-122.245 45.547,-122.290
    45.558,-122.335 45.571,-122.365 45.571,-122.410 45.572,-122.440 45.583,-122.480 45.590,-122.515 45.595,-122.547
    45.602,-122.580 45.609,-122.620 45.612,-122.650 45.618,-122.675 45.625,-122.691 45.638,-122.720 45.650,-122.750
    45.665,-122.767 45.700,-122.769 45.730,-122.762 45.760,-122.767 45.790,-122.783 45.820,-122.792 45.850,-122.783
    45.870,-122.791 45.900,-122.800 46.000,-122.860`,
  Willamette: `45.655,-122.764 45.640,-122.783 45.619,-122.793 45.600,-122.783 45.5853,-122.7647 45.5769,-122.7474
    45.560,-122.722 45.548,-122.701 45.5380,-122.6830 45.5319,-122.6741 45.5276,-122.6691 45.5231,-122.6670
    45.5179,-122.6697 45.5131,-122.6706 45.5080,-122.6692 45.5049,-122.6669 45.5012,-122.6645 45.485,-122.669
    45.473,-122.667 45.4644,-122.6659 45.454,-122.659 45.443,-122.645 45.434,-122.649 45.4253,-122.6547 45.415,-122.657
    45.403,-122.643 45.395,-122.628 45.372,-122.606 45.3644,-122.6039 45.359,-122.6097 45.351,-122.619 45.338,-122.646
    45.315,-122.664 45.297,-122.667 45.295,-122.700 45.301,-122.730 45.2917,-122.7695`,
  "South Platte": `39.558,-105.058 39.566,-105.042 39.582,-105.031 39.613,-105.025 39.624,-105.020 39.632,-105.015
    39.642,-105.014 39.653,-105.009 39.660,-105.004 39.679,-104.998 39.689,-105.000 39.697,-104.994 39.711,-105.000
    39.719,-105.009 39.726,-105.015 39.736,-105.018 39.741,-105.016 39.746,-105.016 39.7547,-105.008 39.760,-105.003
    39.766,-104.994 39.768,-104.986 39.774,-104.979 39.780,-104.977 39.790,-104.968 39.801,-104.959 39.813,-104.951
    39.829,-104.947 39.856,-104.938 39.885,-104.902 39.922,-104.867 39.987,-104.832 40.080,-104.823`,
  "Cherry Creek": `39.7547,-105.008 39.7465,-105.001 39.740,-104.997 39.727,-104.987 39.719,-104.973 39.716,-104.959
    39.711,-104.949 39.706,-104.941 39.697,-104.922 39.688,-104.913 39.675,-104.890 39.660,-104.866 39.652,-104.857`,
  Kern: `35.441,-118.793 35.425,-118.820 35.444,-118.862 35.457,-118.893 35.452,-118.918 35.441,-118.935
    35.426,-118.962 35.416,-118.990 35.409,-119.011 35.401,-119.020 35.394,-119.030 35.383,-119.041 35.377,-119.045
    35.368,-119.065 35.363,-119.091 35.357,-119.114 35.353,-119.128 35.339,-119.146 35.320,-119.200 35.300,-119.253`,
};

export const CITY_RIVERS = new Map(
  Object.entries(COURSES).map(([name, pairs]) => [
    name,
    pairs.split(/\s+/).map((pair): Position => pair.split(",").map(Number).reverse()),
  ]),
);

const MARGIN_DEGREES = 0.04;
const pointOf = ([lng = 0, lat = 0]: Position) => ({ lng, lat });

function boxOf(course: Position[]): Bbox {
  const lngs = course.map(([lng = 0]) => lng);
  const lats = course.map(([, lat = 0]) => lat);
  const [low, high] = [
    (all: number[]) => Math.min(...all) - MARGIN_DEGREES,
    (all: number[]) => Math.max(...all) + MARGIN_DEGREES,
  ];
  return [low(lngs), low(lats), high(lngs), high(lats)];
}

/** The stretches of a coarse river that lie away from its city course, each joined to the nearer end of that course. */
export function outsideCity(name: string, line: Position[]): Position[][] {
  const course = CITY_RIVERS.get(name);
  if (!course) return [line];
  const box = boxOf(course);
  const ends = [...course.slice(0, 1), ...course.slice(-1)];
  const endNearest = (to: Position) =>
    ends.toSorted((a, b) => milesBetween(pointOf(a), pointOf(to)) - milesBetween(pointOf(b), pointOf(to))).slice(0, 1);
  const inCity = (position?: Position) => position !== undefined && boxHolds(box, pointOf(position));

  const stretches: Position[][] = [[]];
  line.forEach((position, index) => {
    if (inCity(position)) return;
    if (inCity(line[index - 1])) stretches.push(endNearest(position));
    stretches.at(-1)?.push(position, ...(inCity(line[index + 1]) ? endNearest(position) : []));
  });
  return stretches.filter(({ length }) => length > 1);
}
