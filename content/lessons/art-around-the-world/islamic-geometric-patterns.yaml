takeaway: Islamic star patterns grow from a circle divided into equal parts, repeated on a hidden grid so that the lines join up without end.
keywords: [Islamic art, geometric pattern, stars, tiles, compass, Alhambra, mosque, tessellation, symmetry]
steps:
  two-tools:
    title: Two tools, endless walls
    icon: mosque
    text: From Morocco to Uzbekistan, walls shimmer with interlocking stars. Islamic religious buildings generally avoid pictures of people and animals, though palaces and books often have them. Artists poured their invention into writing, plant scrolls and geometry. The geometry needs just a compass and a straight edge.
  construct:
    text: Every star begins as a circle divided into equal parts. Here there are eight. Join every second point and you get two overlapping squares. Keep their outline, rub out the rest, and you have one of the commonest stars in Islamic art.
    figure:
      alt: A circle is divided by eight equally spaced points. Joining alternate points makes two squares, whose outline is an eight-pointed star.
      drawing:
        height: 190
        sliders:
          stage: { label: Step, stages: [Divide, One square, Two squares, Outline], value: 0 }
        svg: |
          <g transform="translate(160 95)">
            <g if="stage < 3"><circle cx=0 cy=0 r=85 fill=none stroke=muted sw=1.2/><repeat n=8><path d="M0 0H85" transform="rotate({i*45})" color=line sw=1/><circle cx={85*cosd(i*45)} cy={85*sind(i*45)} r=4 fill=ink/></repeat></g>
            <repeat n=2><rect if="stage > i" x=-60 y=-60 w=120 h=120 transform="rotate({i*45})" fill="{stage == 3 ? 'teal-mid' : 'none'}" stroke="{stage == 3 ? 'teal-mid' : i == 0 ? 'blue' : 'orange'}" sw=2.5/></repeat>
          </g>
  twelve:
    gap: You divide a circle into 12 equal parts and join every third point, until all the points are used. The star is made of ___.
    answer: three squares
    wrong: [four triangles, two hexagons, two squares]
    hint: How many jumps take you all the way round?
    why: Four jumps close a square and use four points. Twelve points therefore need three squares. Joining every fourth point would give four triangles.
  hidden-grid:
    text: Now put one star in each cell of a square grid, and let them grow until their points touch. Watch the gaps. The background turns into a second shape, as exact as the first. Potters in Kashan, in Iran, made tiles in both shapes 750 years ago.
    figure:
      alt: Rows of eight-pointed stars on a dark ground. A slider enlarges them until their tips meet and enclose the spaces between. Each space lies between four stars, and a point of each star pushes into it from a corner.
      drawing:
        height: 192
        sliders:
          starSize: { label: Size of stars, min: 50, max: 100, step: 5, value: 55, unit: '%' }
        svg: |
          <rect x=0 y=0 w=320 h=192 fill=#1d4a7a/>
          <repeat n=15><g transform="translate({32+(i%5)*64} {32+floor(i/5)*64}) scale({starSize/100})"><path d="M32 0L22.6 9.4V22.6H9.4L0 32L-9.4 22.6H-22.6V9.4L-32 0L-22.6 -9.4V-22.6H-9.4L0 -32L9.4 -22.6H22.6V-9.4Z" fill=#f0e2bd/><circle cx=0 cy=0 r=9 fill=#c58a2e/></g></repeat>
  gap-shape:
    tap: Grow the stars until they touch. What shape of tile fills each gap?
    figure: hidden-grid
    answer: A cross with pointed arms
    wrong:
      A smaller eight-pointed star: Count the arms of a dark shape. There are only four.
      A regular hexagon: A square grid gives gaps with four matching sides, never six.
    hint: Look at the dark area between any four stars.
    why: Four stars enclose a cross. In these designs nothing is mere background, and your eye can flip between the two shapes.
  which-grids:
    text: The grid's cells must fit without gaps, so the corners that meet at a point must add up to 360°. Squares do that, and suit stars of 8 points. Triangles and hexagons do too, and suit stars of 6 or 12.
  pentagons:
    estimate: A regular pentagon has corners of 108°. You fit three around a point, where a full turn is 360°. How wide is the gap left over?
    answer: 36
    unit: degrees
    tolerance: 0.02
    hint: Add up the three corners first.
    why: 360 − 324 = 36°, too narrow for a fourth. To make ten-pointed stars repeat, designers added other shapes, such as bow ties, to fill the gaps.
  divisions:
    match: Match each star to the angle between neighbouring points on its circle.
    answer:
      Six points: 60°
      Eight points: 45°
      Ten points: 36°
      Twelve points: 30°
    hint: Share a full turn equally among the points.
    why: Each is 360° divided by the number of points. Counting the points of the largest star is the first step in decoding any pattern.
  no-edge:
    text: At the edge of a panel, the stars are often cut in half, as if the frame were a window on a pattern that goes on for ever. Many viewers see in this an image of divine infinity. The craftsmen left working drawings, but very few statements of what they meant.
