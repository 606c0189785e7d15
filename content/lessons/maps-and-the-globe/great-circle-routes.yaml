takeaway: The shortest way between two places follows a great circle, which is straight on the globe but usually looks curved on a flat map.
keywords: [great circle, flight path, shortest route, curved, plane, polar route, globe, Arctic]
steps:
  detour:
    title: Is the pilot lost?
    text: Beijing lies almost exactly due east of Madrid. Yet a pilot sets off north-east, and passes over Russia. Which of these two routes is longer?
    reveal: The **straight-looking** one is longer, by about 1,000 km.
    figure:
      alt: On a Mercator map, one route runs straight across from Madrid to Beijing. Another arches far to the north over Russia.
      map:
        projection: mercator
        region: 20N 22W to 68N 135E
        places: |
          Madrid: 40.4N 3.7W
          Beijing: 39.9N 116.4E
        routes: |
          Madrid .. 40.3N 26E .. 40.2N 56E .. 40N 86E .. Beijing: Due east @purple
        greatCircles: |
          Madrid -- Beijing: Over Russia @orange
  string:
    text: Here are the same two routes on a globe. Pull a string tight between the cities, and it lies along the orange one. Carried on round, it would cut Earth into two equal halves. Such a line is a **great circle**. It was the flat map that bent it.
    figure:
      alt: On a globe, the route over Russia runs straight from Madrid to Beijing, while the route due east sags in a long curve to the south.
      map:
        projection: globe
        center: 59N 56E
        graticule: 30
        places: |
          Madrid: 40.4N 3.7W
          Beijing: 39.9N 116.4E
        routes: |
          Madrid .. 40.3N 11E .. 40.3N 26E .. 40.2N 41E .. 40.2N 56E .. 40.1N 71E .. 40N 86E .. 40N 101E .. Beijing: 10,200 km @purple
        greatCircles: |
          Madrid -- Beijing: 9,200 km @orange
  which-is-great:
    tap: A great circle cuts Earth into two equal halves. Which of these is one?
    answer: The equator
    wrong:
      The Arctic Circle: It cuts off only a small cap at the top.
      The line of latitude 45° N: It is halfway to the pole, but far more of Earth lies south of it than north.
    hint: Imagine slicing an orange along each line.
    why: It is the only line of latitude that halves the globe. So heading due east or west is the shortest way only when you are on the equator.
  over-the-top:
    text: The farther from the equator, the more there is to gain. Helsinki and Anchorage both lie near 60° N, on almost opposite sides of the pole. Flying due east means going halfway round their ring of latitude. Pull the route northwards.
    figure:
      alt: Looking down on the North Pole, with Helsinki and Anchorage on opposite sides of the 60 degree ring. A route along the ring is 10,000 km. Peaking at 70 degrees it is 8,300 km, at 80 degrees 7,100 km, and over the pole 6,700 km.
      caption: Positions and distances are rounded.
      drawing:
        height: 216
        sliders:
          peak: { label: Farthest north, min: 60, max: 90, step: 5, value: 60, unit: ° }
        let: { sag: "hypot(cosd(peak), sind(peak) - 0.866)", radius: (sag^2 + 0.25)/(2*sag), half: 2*atan(2*sag) }
        readouts: { Distance: '{round(2*radius*half*63.71)*100} km' }
        svg: |
          <circle cx=152 cy=108 r=102 fill=blue-soft/>
          <repeat n=6><path d="M-102 0H102" transform="translate(152 108) rotate({i*30})" color=blue-mid opacity=0.4 sw=0.8/></repeat>
          <repeat n=3><circle cx=152 cy=108 r={172*cosd(60+i*10)} fill=none stroke=blue-mid sw=1/><text x=152 y={108-172*cosd(60+i*10)} size=12 color=blue halo>{60+i*10}° N</text></repeat>
          <circle cx=152 cy=108 r=3 fill=ink/><text x=152 y=97 size=12>Pole</text>
          <text x=32 y=108 bold size=12 halo>Helsinki</text><text x=281 y=108 bold size=12 halo>Anchorage</text>
          <curve x="152 + 172*radius*sin(half*t)" y="108 + 172*(radius*cos(half*t) - radius + sag)*cosd(peak)/sag" from=-1 to=1 color=orange sw=3.5/>
          <circle cx=66 cy=108 r=5 fill=ink/><circle cx=238 cy=108 r=5 fill=ink/>
  saving:
    estimate: About how many kilometres does the best route from Helsinki to Anchorage save, compared with flying due east along 60° N?
    figure: over-the-top
    answer: 3300
    unit: km
    tolerance: 0.06
    hint: Compare the two ends of the slider.
    why: 10,000 − 6,700 = 3,300 km, a third of the trip. That is nearly four hours in an airliner.
  compass-swings:
    timeline: A plane follows the great circle from Madrid to Beijing, which arches over Russia. It never turns left or right, yet its bearing changes. Put its headings in order.
    answer: { North-east: Hour 0, Due east: Hour 5, South-east: Hour 10 }
    hint: Both cities are at the same latitude, so it must come back south as far as it went north.
    why: The plane holds straight while the lines of longitude, which all lean towards the pole, meet it at changing angles. It heads due east only at its most northerly point. The hours shown are rough.
  both-halves:
    text: The southern half of the world is a mirror image. There too, the rings of latitude shrink as you leave the equator, so the short way always leans towards the **nearer pole**. Real flights also bend to catch winds and avoid closed airspace.
    icon: airplane
  southern:
    gap: Sydney and Santiago both lie near 34° S. On a flat world map, the shortest route between them ___.
    answer: curves towards Antarctica
    wrong: [curves towards the equator, runs straight along 34° S]
    hint: On which side of them are the lines of longitude closer together?
    why: It dips to beyond 60° S. Passengers between these two warm cities sometimes look down on sea ice.
