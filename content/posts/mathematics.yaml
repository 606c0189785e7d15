full-infinite-hotel:
  date: 2026-11-01
  series: Taming infinity
  title: A full hotel that always has room
  text: Imagine rooms numbered 1, 2, 3 and on for ever, all occupied. A traveller arrives. Ask every guest to move up one number, and room 1 falls free. Nobody is turned out, because there is no last room to be pushed from.
  scene: night hotel infinity
  lesson: limits-of-functions
recurring-nines-equal-one:
  date: 2026-11-02
  series: Taming infinity
  title: 0.999… is exactly 1
  text: If it were smaller, there would be a gap between the two. That gap would have to be less than a tenth, less than a hundredth, less than any positive amount you could name. Only zero qualifies. They are two spellings of one number.
  scene: chalkboard keycap-9 keycap-1
  lesson: infinite-geometric-series
harmonic-series-diverges:
  date: 2026-11-03
  series: Taming infinity
  title: Shrinking steps that still go infinitely far
  text: Add 1/2 + 1/3 + 1/4 and keep going. The pieces dwindle towards nothing, yet the total passes any number. The third and the quarter together beat a half. So do the next four terms, then the next eight. You never run out of halves.
  scene: desert footprints infinity
  lesson: infinite-geometric-series
slack-rope-across-a-pitch:
  date: 2026-11-06
  title: One metre of slack lets a giraffe through
  text: Peg a 101 m rope to both ends of a 100 m pitch and lift the middle. It rises seven metres. Each half becomes the long side of a thin right-angled triangle, and by Pythagoras' theorem, a lot of height adds very little length.
  scene: meadow giraffe knot
  lesson: pythagorean-theorem
percentages-are-reversible:
  date: 2026-11-09
  title: Every percentage works backwards
  text: Stuck on 8% of 25? Swap them. A quarter of 8 is 2, and that is your answer. Both sums multiply 8 by 25 and divide by 100, and multiplication ignores order. Now try 14% of 50.
  scene: paper counterclockwise-arrows-button receipt
  lesson: percentage-change
a4-paper-root-two:
  date: 2026-11-12
  title: There is a square root in your printer tray
  text: Fold A4 paper in half and you get the same shape, only smaller. Just one rectangle does that, with sides in the ratio 1 to √2. Hence the odd-looking 210 by 297 mm, and two pages that shrink neatly on to one.
  scene: blueprint page-facing-up printer
  lesson: ratio-and-proportion
billion-seconds-length:
  date: 2026-11-15
  quiz: A million seconds is about 12 days. How long is a billion seconds?
  answer: About 32 years
  wrong: [About 4 months, About 3 years, About 320 years]
  why: A billion is a thousand millions, so it takes a thousand times as long, nearly 11,600 days. The words sound like neighbours, but one is a holiday and the other is most of a career.
  scene: ripples hourglass-not-done
  lesson: powers-of-ten
primes-never-run-out:
  date: 2026-11-18
  title: Why there can be no last prime
  text: Take any list of primes, multiply them together and add one. Dividing the result by any prime on your list leaves a remainder of one. So its prime factors must be ones you missed. Euclid wrote this down in Alexandria some 2,300 years ago.
  scene: library scroll infinity
  lesson: prime-factorisation
triangle-with-three-right-angles:
  date: 2026-11-21
  title: A triangle with three right angles
  text: Go from the North Pole to the equator. Turn left, travel a quarter of the way round the world, then turn left again and head home. All three corners are square, making 270°. The 180° rule relies on parallel lines, and a sphere's straightest paths always meet.
  scene: space globe-with-meridians triangular-ruler
  lesson: triangle-angle-sum
drying-jelly-puzzle:
  date: 2026-11-24
  quiz: 100 kg of jelly is 99% water. It dries until it is 98% water. What does it weigh now?
  answer: 50 kg
  wrong: [99 kg, 98 kg, 75 kg]
  why: Watch the part that does not evaporate. There is 1 kg of solids, which was 1% of the total and is now 2%. For the same kilogram to double its share, the total must halve.
  scene: lab custard sun
  lesson: percentage-change
odd-numbers-build-squares:
  date: 2026-11-27
  title: Add up odd numbers and you always get a square
  text: 1 + 3 is 4. Add 5 for 9, then 7 for 16. To see why, lay tiles in a square and wrap an L round two sides. Each L has two equal arms plus a corner, so it is the next odd number.
  scene: chalkboard orange-square blue-square
  lesson: arithmetic-series
chessboard-missing-corners:
  date: 2026-11-30
  title: 62 squares that 31 dominoes cannot cover
  text: Cut two diagonally opposite corners off a chessboard and try to cover the rest with dominoes. You could test layouts for years, or look at the colours. Each domino covers one dark square and one light, but the corners you removed were the same colour.
  scene: ripples chess-pawn scissors
  lesson: polygon-angles-and-tessellation
three-doors-switch:
  date: 2026-12-03
  quiz: One of 3 doors hides a prize. You pick; the host always opens another, empty one. Should you swap?
  answer: Yes, it doubles your chance
  wrong: [It makes no difference at all, "No, it halves your chance"]
  why: Your first pick is wrong two times in three. Whenever it is, the host has to open the only other empty door, leaving the prize behind the last one. So swapping wins two games in three.
  scene: stage door wrapped-gift
  lesson: bayes-rule-and-false-positives
friends-have-more-friends:
  date: 2026-12-07
  series: Misleading averages
  title: Your friends probably have more friends than you
  text: It is nothing personal. Someone with 500 friends turns up on 500 lists, while someone with five turns up on five. Any list of friends is therefore a biased sample, stuffed with popular people, and most of us fall below its average.
  scene: network partying-face slightly-smiling-face
  lesson: sampling-and-margin-of-error
bus-wait-longer-than-average:
  date: 2026-12-08
  series: Misleading averages
  title: You really do wait longer for the bus
  text: Suppose the gaps between buses alternate between 2 and 18 minutes, averaging ten. You might expect a five-minute wait. But turn up at random and you land in a long gap nine times in ten, which makes your average wait over eight minutes.
  scene: city bus stopwatch
  lesson: expected-value
one-transfer-raises-both-averages:
  date: 2026-12-09
  series: Misleading averages
  title: Move one player and both teams improve
  text: One team's players score 7, 8 and 9. Another's score 1, 2 and 3. Transfer the 7, and both averages rise although nobody got better. That player was below average in the first team and above average in the second.
  scene: chart basketball left-right-arrow
  lesson: simpsons-paradox
cone-glass-half-height:
  date: 2026-12-13
  quiz: A cone-shaped glass is filled to half its depth. How full is it?
  answer: One-eighth
  wrong: [One-half, One-third, One-quarter]
  why: The drink forms a smaller cone that is half as deep, half as wide and half as broad. Multiply those three halves and you get an eighth. The glass is half full only at about four-fifths of its depth.
  scene: stage cocktail-glass
  lesson: volume-of-cylinders-and-cones
digit-sum-test-for-nine:
  date: 2026-12-16
  title: Why the nine times table adds up to nines
  text: Ten is 9 + 1, and a hundred is 99 + 1. So 423 is a heap of nines with 4 + 2 + 3 left over. If those leftovers make a multiple of nine, so does the whole number. In base eight, the trick belongs to seven.
  scene: paper keycap-9 abacus
  lesson: place-value-and-zero
knockout-match-count:
  date: 2026-12-20
  quiz: A knockout tournament has 100 players and no replays. How many matches find the champion?
  answer: 99 matches
  wrong: [50 matches, 128 matches, 200 matches]
  why: Forget the rounds and count the losers. Every match knocks out exactly one player, and everyone except the champion must be knocked out. That takes 99 matches, however the draw is arranged.
  scene: meadow trophy tennis
  lesson: counting-combinations
chinese-red-and-black-rods:
  date: 2026-12-23
  title: Negative numbers began as coloured sticks
  text: Some 2,000 years ago, Chinese officials solved several equations at once by subtracting columns of counting rods. The method kept taking larger amounts from smaller ones, so they needed two kinds of number. Red rods came to mean positive and black negative, the reverse of modern accounts.
  scene: paper chopsticks minus
  lesson: negative-numbers
round-trip-average-speed:
  date: 2026-12-26
  quiz: You cycle up a hill at 10 km/h and back down at 30 km/h. What is your average speed?
  answer: 15 km/h
  wrong: [20 km/h, 18 km/h, 25 km/h]
  why: You spend three times as long going slowly, so the slow speed counts for more. On a 30 km road, the climb takes three hours and the descent one. That is 60 km in four hours.
  scene: mountains person-biking
  lesson: ratio-and-proportion
mobius-band-cut:
  date: 2026-12-29
  title: Cut this loop in half and it stays in one piece
  text: Give a paper strip a half twist, tape the ends, and cut along the middle. You get one long loop. The twist joined the strip's left half to its right half, so the two pieces you expected were connected all along.
  scene: studio scissors curly-loop
  lesson: polygon-angles-and-tessellation
year-2027-is-prime:
  date: 2027-01-01
  title: Welcome to a prime year
  text: 2027 is the first prime year since 2017, and proving it takes only 14 divisions. Factors come in pairs, and the smaller of a pair cannot exceed the square root, here just over 45. Try the primes from 2 to 43, and you are done.
  scene: night fireworks spiral-calendar
  lesson: prime-factorisation
same-number-of-hairs:
  date: 2027-01-10
  title: Two people in Lagos have exactly as many hairs
  text: No counting is needed. Nobody has a million hairs on their head, and Lagos has well over ten million people. Sort them into boxes by hair count and there are more people than boxes, so some must share, even if you leave out the bald.
  scene: city person-curly-hair hair-pick
  lesson: birthday-problem-complement-rule
paper-folds-to-the-moon:
  date: 2027-01-20
  quiz: If you could keep folding a 0.1 mm sheet in half, how many folds would reach the Moon?
  answer: "42"
  wrong: ["24", "4,200", 42 million]
  why: Every ten folds multiply the thickness by about a thousand. Ten give 10 cm, twenty give 100 m and thirty give 100 km. At 42 folds the stack is 440,000 km tall, and the Moon is behind you.
  scene: space page-with-curl full-moon
  lesson: exponential-growth
half-down-half-up:
  date: 2027-01-29
  title: Lose 50%, gain 50%, and you are still down
  text: A hundred falls to 50, then climbs to only 75. The rise is a share of a smaller amount than the fall was. Swapping the order is no help, since 150 halves to 75 too. Undoing a 50% loss takes a 100% gain.
  scene: chart chart-decreasing money-bag
  lesson: percentage-change
dice-that-beat-in-a-circle:
  date: 2027-02-08
  title: Three dice, and none is the best
  text: Mark one die with 2, 4 and 9, another with 1, 6 and 8, and a third with 3, 5 and 7, each number twice. Each beats the next five times in nine, and the third beats the first. Narrow wins count as much as big ones, so the ranking can loop.
  scene: stage game-die counterclockwise-arrows-button
  lesson: sample-spaces-with-two-dice
folded-pizza-slice:
  date: 2027-02-17
  title: The theorem that stops pizza drooping
  text: A flat sheet can curve in one direction, but curving in two at once would make it stretch. Gauss proved the general rule in 1827. Bend a slice across its width, and the line from crust to tip has to stay straight.
  scene: chalkboard pizza
  lesson: triangle-angle-sum
tennis-tube-height:
  date: 2027-02-27
  quiz: A tube holds exactly three tennis balls. Which is greater, its height or the distance round it?
  answer: The distance round it
  wrong: [Its height, They are exactly the same]
  why: The height is three ball widths. The distance round is π ball widths, about 3.14. We see the whole height at once but only the width of the curve, so circumferences nearly always look shorter than they are.
  scene: meadow tennis straight-ruler
  lesson: pi-and-circumference
doubling-time-rule-of-70:
  date: 2027-03-08
  title: Divide 70 by the growth rate
  text: That gives the doubling time. A city growing 2% a year doubles in 35 years, and a debt at 7% in about ten. It works because the natural logarithm of 2 is close to 0.70, and each 1% rise adds about 0.01 to a logarithm.
  scene: city chart-increasing hourglass-done
  lesson: logarithms
needles-estimate-pi:
  date: 2027-03-18
  title: You can measure π by dropping needles
  text: Rule lines one needle-length apart and scatter needles over them. Double the number dropped, divide by the number crossing a line, and you get roughly 3.14. The circle is hiding in the angles, since each needle can land pointing anywhere round one.
  scene: paper sewing-needle straight-ruler
  lesson: pi-and-circumference
odd-factor-count-squares:
  date: 2027-03-27
  quiz: Which whole numbers have an odd number of factors?
  answer: Square numbers
  wrong: [Prime numbers, Odd numbers, Multiples of three]
  why: Factors come in pairs, as 12 has 1 and 12, 2 and 6, 3 and 4. The count is odd only when one factor is its own partner, like the 6 in 36. That makes the number a square.
  scene: chalkboard input-numbers
  lesson: prime-factorisation
three-legged-stool:
  date: 2027-04-06
  title: A three-legged stool never wobbles
  text: Any three points lie on one flat plane, so three feet can always touch the floor together, even if the legs are uneven. A fourth foot has to land exactly on the plane that the others chose. Cameras and surveyors use tripods for this reason.
  scene: studio telescope chair
  lesson: linear-independence-and-basis
snowflake-infinite-edge:
  date: 2027-04-15
  title: An endless edge that fits on a stamp
  text: Take a triangle and raise a smaller triangular bump on the middle third of every side. Repeat for ever. Each round makes the outline a third longer, so it grows without limit. Yet the shape never leaves the circle drawn round the original triangle.
  scene: night snowflake infinity
  lesson: infinite-geometric-series
poll-size-and-population:
  date: 2027-04-25
  quiz: A random poll of 1,000 people suits New Zealand. How many give the same accuracy in India?
  answer: About the same number
  wrong: [About 16 times as many, About 270 times as many, About twice as many]
  why: The margin of error depends on the size of the sample, and hardly at all on the size of a large population. One spoonful tests a vat of soup as well as a saucepan, provided both are properly stirred.
  scene: chart clipboard globe-showing-asia-australia
  lesson: sampling-and-margin-of-error
kerala-series-for-pi:
  date: 2027-05-04
  title: The odd numbers know about circles
  text: Work out 1 − 1/3 + 1/5 − 1/7 and so on, and the total closes in on a quarter of π. The series turns a slope into an angle, and a slope of 1 is an eighth of a turn. Madhava of Kerala found it around 1400, long before Europe.
  scene: coast palm-tree hollow-red-circle
  lesson: taylor-series
book-finds-circle-centre:
  date: 2027-05-14
  title: Find the centre of a circle with a book
  text: Put one corner on the circle and mark where the two edges cross it. The line between those marks is always a diameter, because a right angle on a circle spans exactly half of it. Do it again elsewhere, and the lines cross at the centre.
  scene: blueprint closed-book hollow-red-circle
  lesson: triangle-angle-sum
regression-after-a-record:
  date: 2027-05-23
  title: Why a brilliant season is so hard to repeat
  text: The top scorer is usually both very good and rather lucky. Next year the skill comes back, but the luck is drawn afresh, so the tally tends to fall. This is regression to the mean, and it needs no curse or complacency.
  scene: chart sports-medal chart-decreasing
  lesson: normal-distribution-and-spread
coin-rolls-round-coin:
  date: 2027-06-02
  quiz: Roll one coin right round an identical, fixed coin. How many times does it spin?
  answer: Twice
  wrong: [Once, Three times, Half a turn]
  why: Rolling along an edge as long as its own rim accounts for one spin. But that edge is bent into a circle, and following it round adds another. Try it, and the head is upright again by halfway.
  scene: paper coin clockwise-vertical-arrows
  lesson: pi-and-circumference
serial-numbers-reveal-output:
  date: 2027-06-11
  title: Serial numbers give away how many were made
  text: Spot four taxis from a fleet numbered from 1, the highest being 80. Random sightings spread out fairly evenly, about 20 apart here, so the fleet is probably near 100. Allied statisticians estimated German tank production this way, and came far closer than the spies.
  scene: city taxi magnifying-glass-tilted-left
  lesson: sampling-and-margin-of-error
sixty-divides-neatly:
  date: 2027-06-21
  title: Why a third of an hour comes out exact
  text: Sixty is the smallest number divisible by 2, 3, 4, 5 and 6, so most everyday fractions of it are whole. A hundred cannot even manage thirds. Babylonian scribes calculated in sixties, astronomers kept the habit, and your clock inherited it.
  scene: ruins mantelpiece-clock divide
  lesson: fractions-as-decimals
coin-toss-longest-run:
  date: 2027-06-30
  quiz: In 100 fair coin tosses, how likely is a run of at least five heads or five tails?
  answer: About 97%
  wrong: [About 6%, About 25%, About 50%]
  why: Any given five tosses match only one time in 16, but a run has 96 places to start. People who invent random results avoid long streaks, which is how a teacher can spot who really tossed the coin.
  scene: ripples coin
  lesson: independent-events
opposite-points-same-temperature:
  date: 2027-07-10
  title: Two opposite spots on Earth are equally warm
  text: Pick opposite points on the equator, and suppose yours is warmer than mine. Now we both travel east until we have swapped places, and mine is the warmer. If temperature changes without jumps, there was a position on the way where the two matched.
  scene: space globe-showing-americas thermometer
  lesson: limits-of-functions
egyptian-doubling-multiplication:
  date: 2027-07-19
  title: Egyptian scribes multiplied without times tables
  text: For 13 × 21, keep doubling to get 21, 42, 84 and 168. Since 13 is 1 + 4 + 8, add the first, third and fourth to get 273. It never fails, because every whole number is a sum of different powers of two.
  scene: chalkboard scroll multiply
  lesson: area-model-of-multiplication
constant-width-coins:
  date: 2027-07-29
  title: A shape can roll smoothly without being round
  text: Britain's seven-sided 50p coin is the same width in every direction. Each side is an arc centred on the opposite corner, so a slot machine measures it correctly however it falls. Lay a ruler across two, and it glides along perfectly level.
  scene: blueprint purse straight-ruler
  lesson: pi-and-circumference
zeros-ending-a-product:
  date: 2027-08-07
  quiz: Multiply together all the primes below one million. What is the last digit?
  answer: "0"
  wrong: ["1", "5", "7"]
  why: The result has hundreds of thousands of digits, but you need only two of the primes. The list includes 2 and 5, so the product is a multiple of ten. As each appears once, it ends in exactly one zero.
  scene: chalkboard abacus multiply
  lesson: prime-factorisation
last-sticker-takes-longest:
  date: 2027-08-17
  title: Why the last sticker is so hard to find
  text: With 50 equally common stickers, you collect the first 25 in about 34 purchases. The final one alone takes 50 on average, because 49 in every 50 are now duplicates. Expect to buy about 225 in all, with no rare stickers involved.
  scene: studio notebook-with-decorative-cover glowing-star
  lesson: expected-value
fair-toss-from-bent-coin:
  date: 2027-08-26
  title: How to get a fair toss from an unfair coin
  text: Toss it twice. Heads then tails, you win. Tails then heads, I win. If the tosses match, start again. Whatever the bias, both winning orders multiply the same two probabilities, so they are exactly as likely as each other.
  scene: stage coin balance-scale
  lesson: independent-events
clock-hands-overlap:
  date: 2027-09-05
  quiz: How many times does a clock's minute hand overtake the hour hand in 24 hours?
  answer: 22 times
  wrong: [24 times, 23 times, 12 times]
  why: Treat it as a race. The minute hand runs 24 laps a day while the hour hand runs two, so it gains 22 laps. The hands meet about every 65 and a half minutes.
  scene: ripples mantelpiece-clock
  lesson: solving-linear-equations
map-has-a-fixed-point:
  date: 2027-09-14
  title: One point on a map lies exactly on itself
  text: Spread a map of Kenya on the ground in Nairobi. The ground it covers appears on the map as a tiny patch. The ground under that patch appears as a tinier one inside it. The patches close in on a single point, resting on the very place it shows.
  scene: meadow world-map round-pushpin
  lesson: similar-triangles
parabola-gathers-signals:
  date: 2027-09-24
  title: The graph of x² is bolted to millions of roofs
  text: A satellite dish is curved like a parabola. Every ray arriving parallel to its axis bounces to the same point, and travels the same distance to get there. The faint waves arrive in step and add up, right where the arm holds the receiver.
  scene: city satellite-antenna
  lesson: quadratic-graphs-and-vertex
gift-draw-own-name:
  date: 2027-10-03
  quiz: 100 people put their names in a hat and draw one each. How likely is it that anyone draws their own?
  answer: About 63%
  wrong: [About 1%, About 10%, About 99%]
  why: Each person has only a 1% chance, but there are a hundred chances. The two effects balance so well that the answer barely changes between six people and six million. It settles at 1 − 1/e.
  scene: stage top-hat wrapped-gift
  lesson: birthday-problem-complement-rule
interest-limit-is-e:
  date: 2027-10-13
  title: The most that 100% interest can ever pay
  text: Paid yearly, it turns one coin into 2. Paid in monthly instalments, the interest earns interest and you get 2.61. Daily gives 2.71. Each finer split adds less, since the extra interest has ever less time to grow. The ceiling, 2.71828…, is the number e.
  scene: chart bank coin
  lesson: derivative-of-exponential-and-e
root-two-is-no-fraction:
  date: 2027-10-22
  title: No fraction measures a square's diagonal
  text: If √2 were a fraction, one square number would be exactly double another. But a square always contains the prime factor 2 an even number of times, and doubling makes that count odd. You can draw the length in a second, yet never write it as a ratio.
  scene: ruins triangular-ruler blue-square
  lesson: pythagorean-theorem
any-quadrilateral-tiles:
  date: 2027-11-01
  title: Any four-sided tile will cover a floor
  text: However lopsided it is, its four angles total 360°. Turn each copy half a turn from its neighbours, matching equal sides, and one of each corner meets at every junction. They fill the full circle without a gap. Regular pentagons, for all their neatness, fail.
  scene: studio large-orange-diamond large-blue-diamond
  lesson: polygon-angles-and-tessellation
repeated-three-digits:
  date: 2027-11-10
  quiz: Write any three digits twice over, as in 358,358. Which number always divides the result?
  answer: "13"
  wrong: ["3", "17", "19"]
  why: Repeating three digits is the same as multiplying by 1,001, and 1,001 is 7 × 11 × 13. Divide your number by each of those in turn, and the three digits you started with come back.
  scene: stage magic-wand input-numbers
  lesson: prime-factorisation
better-surgeon-worse-record:
  date: 2027-11-20
  title: The better surgeon can have the worse record
  text: She can beat a colleague on easy operations, beat him on risky ones, and still lose more patients overall. Being better, she is given most of the risky cases. A combined rate reflects the mix of work as well as the skill.
  scene: lab health-worker bar-chart
  lesson: simpsons-paradox
slide-rule-adds-logarithms:
  date: 2027-11-29
  title: Two sticks can multiply
  text: Mark two rulers so that each doubling takes the same distance, with 1, 2, 4 and 8 evenly spaced. Lay the length for 2 after the length for 3, and you land on 6. Adding logarithms multiplies numbers, and Apollo astronauts carried such slide rules to the Moon.
  scene: blueprint straight-ruler rocket
  lesson: logarithms
fence-encloses-most:
  date: 2027-12-09
  quiz: 100 m of fence makes a square of 625 m². Bent into a circle, how much does it enclose?
  answer: About 800 m²
  wrong: [Still 625 m², About 490 m², "About 1,250 m²"]
  why: The circle's radius is 15.9 m, giving 796 m². Corners use up fence while enclosing little ground, and a circle has none. No other shape holds as much inside a boundary of the same length.
  scene: meadow ewe wood
  lesson: area-of-a-circle
sphere-slices-equal-crust:
  date: 2027-12-18
  title: Every slice of an orange has the same peel
  text: Cut a perfect sphere into slices of equal thickness, and each gets an equal share of the surface. Slices near the ends are smaller around, but their peel slopes more, making a wider band. The two effects cancel exactly.
  scene: paper tangerine kitchen-knife
  lesson: riemann-sums-and-definite-integrals
birthday-moves-one-weekday:
  date: 2027-12-28
  title: Why your birthday creeps through the week
  text: A year of 365 days is 52 weeks with one day left over, so each date falls one weekday later than last time. A leap day makes the remainder two. From March 2028, every birthday will leap over a weekday.
  scene: sky birthday-cake tear-off-calendar
  lesson: variables-and-nth-term-rules
