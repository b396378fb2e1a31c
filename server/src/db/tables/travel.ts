export interface TravelTables {
  travelTimes: {
    seekerId: string;
    postingId: string;
    driveMin: number;
    bikeMin: number;
    walkMin: number;
    transitEstMin: number;
    approximate: boolean;
    homeVersion: number;
    /** Where the posting was. */
    lat: number;
    lng: number;
    provider: string;
    computedAt: number;
  };
}
