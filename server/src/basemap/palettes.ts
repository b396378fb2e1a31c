/** Quiet greys and pale water, so that the pay pins carry the screen. */
const light = {
  land: "#F5F6F4",
  urban: "#E7E9EC",
  water: "#B3D2EF",
  waterText: "#3D658C",
  road: "#FFFFFF",
  roadEdge: "#C6CCD5",
  freeway: "#B4BDCB",
  freewayEdge: "#FFFFFF",
  county: "#C4C2D2",
  state: "#9795AD",
  town: "#3B4350",
  minorText: "#5D6674",
  halo: "#F5F6F4",
  interstate: "#66778F",
  onInterstate: "#FFFFFF",
  shield: "#FFFFFF",
  shieldEdge: "#9AA3B1",
};

const dark: Palette = {
  land: "#12161C",
  urban: "#1C222B",
  water: "#1C3C5F",
  waterText: "#7FA6CE",
  road: "#3A4351",
  roadEdge: "#12161C",
  freeway: "#4E596A",
  freewayEdge: "#12161C",
  county: "#3A3C50",
  state: "#63657E",
  town: "#CBD2DC",
  minorText: "#98A2B1",
  halo: "#12161C",
  interstate: "#4B5C76",
  onInterstate: "#F3F5F8",
  shield: "#20262F",
  shieldEdge: "#5F6A7A",
};

export type Palette = typeof light;
export const PALETTES = { light, dark };
