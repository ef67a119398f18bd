declare module "*.css";

declare module "*.png" {
  const assetId: number;
  export default assetId;
}

declare module "magvar" {
  export function magvar(lat: number, lon: number, altitudeKm: number, date: Date): number;
}
