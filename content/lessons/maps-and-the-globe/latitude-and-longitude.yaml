takeaway: "Two angles fix any place on Earth: latitude says how far north or south of the equator, and longitude how far east or west of Greenwich."
keywords: [latitude, longitude, coordinates, GPS, equator, meridian, Greenwich, degrees, location]
steps:
  mayday:
    title: No street, no landmark
    icon: sailboat
    text: Your yacht is sinking in the middle of the Atlantic, with nothing but water in every direction. What is the least that you could tell rescuers, and still be found?
    reveal: "**Two numbers.** One says how far north or south you are, and the other how far east or west."
  globe:
    text: "**Latitude** runs from 0° at the **equator** to 90° at each pole. **Longitude** runs from 0° to 180°, east or west of a line through Greenwich, in London. Each number alone gives you a whole line. Together they give the one point where the lines cross."
    figure:
      alt: A globe with a blue ring of latitude and an orange line of longitude from pole to pole, crossing at a dot. The ring is widest at the equator and shrinks as the latitude nears either pole.
      caption: Phones use minus signs for south and west.
      drawing:
        height: 216
        sliders:
          lat: { label: Latitude, min: -60, max: 90, step: 15, value: 30, unit: ° }
          lon: { label: Longitude, min: -60, max: 60, step: 15, value: 45, unit: ° }
        let: { reach: "deg(acos(clamp(-tand(min(lat, 89))*0.268, -1, 1)))" }
        readouts: { Position: "{abs(lat)}°{lat < 0 ? ' S' : lat > 0 ? ' N' : ''}, {abs(lon)}°{lon < 0 ? ' W' : lon > 0 ? ' E' : ''}" }
        svg: |
          <circle cx=160 cy=108 r=100 fill=surface stroke=muted sw=1.2/>
          <curve x="160 + 100*sind(t)" y="108 + 25.9*cosd(t)" from=-90 to=90 color=muted dashed sw=1.5/><path d="M160 11V208" color=muted dashed sw=1.5/>
          <text x=30 y=112 size=12 color=muted>Equator</text><label x=46 y=198 to=160,186 size=12 color=muted w=70>Greenwich line</label><label x=280 y=14 to=160,11 size=12 color=muted w=70>North Pole</label>
          <curve if="lat < 90" x="160 + 100*cosd(lat)*sind(reach*t)" y="108 - 96.6*sind(lat) + 25.9*cosd(lat)*cosd(reach*t)" from=-1 to=1 color=blue sw=3/>
          <curve x="160 + 100*cosd(t)*sind(lon)" y="108 - 96.6*sind(t) + 25.9*cosd(t)*cosd(lon)" from=-70 to=90 color=orange sw=3/>
          <circle cx={160+100*cosd(lat)*sind(lon)} cy={108-96.6*sind(lat)+25.9*cosd(lat)*cosd(lon)} r=6 fill=ink stroke=card/>
  no-longitude:
    gap: There is a latitude at which changing your longitude does not move you at all. It is ___.
    figure: { from: globe, alt: "A globe with a ring of latitude and a line of longitude from pole to pole, crossing at a dot. Two sliders move them." }
    answer: 90° N
    wrong: [0°, 45° N, 60° S]
    hint: Set each latitude in turn, and waggle the other slider.
    why: Every line of longitude ends at the poles. At the North Pole the ring of latitude has shrunk to a point, so one number is enough.
  four-cities:
    match: Latitude is always given first. Match each city on the map to its position.
    figure:
      alt: A map of the Atlantic with the equator and the Greenwich line. New York is above the equator and left of the line, and Cairo above and right. Rio is below and left, and Cape Town below and right.
      map:
        region: 45S 95W to 55N 55E
        graticule: 30
        parallels: |
          Equator: 0 @blue
        meridians: |
          Greenwich line: 0 @orange
        places: |
          New York: 40.7N 74W
          Cairo: 30N 31.2E
          Rio: 22.9S 43.2W
          Cape Town: 33.9S 18.4E
    answer: { New York: "41° N, 74° W", Cairo: "30° N, 31° E", Rio: "23° S, 43° W", Cape Town: "34° S, 18° E" }
    hint: The letters are enough. Which side of each dashed line is the city on?
    why: The two zero lines cut the map into four quarters, and each pair of letters picks out one of them.
  distance:
    text: The spinning Earth fixes the poles and the equator, but Greenwich was simply chosen, at a conference in 1884. From equator to pole is about 10,000 km. So each degree of latitude is the same length, near enough, anywhere in the world.
    formula: \frac{10{,}000 \text{ km}}{90} \approx 111 \text{ km}
    spoken: Ten thousand kilometres divided by ninety is about 111 kilometres
  cairo-to-durban:
    estimate: Cairo is at 30° N, 31° E. Durban is at 30° S, 31° E. A degree of latitude is about 111 km. How far apart are they?
    answer: 6660
    unit: km
    tolerance: 0.03
    hint: Count the degrees down to the equator, and then beyond it.
    why: They share a longitude, so Durban is due south of Cairo by 30 + 30 = 60 degrees. And 60 × 111 = 6,660 km.
  orange:
    text: Degrees of longitude are different. Their lines are like the edges of an orange's segments, far apart at the middle and meeting at the ends. One degree spans 111 km at the equator, but only half of that at 60° north or south.
    icon: tangerine
  one-degree-east:
    sort: From each city, you travel east by one degree of longitude. Order the trips by length.
    answer: ["Tromsø, 70° N", "Punta Arenas, 53° S", "Shanghai, 31° N", "Nairobi, 1° S"]
    ends: [Shortest, Longest]
    hint: North or south makes no difference. How far is each from the equator?
    why: The trips are about 38, 67, 95 and 111 km. Rings of latitude shrink towards both poles, yet each is still cut into 360 degrees.
