takeaway: Every whole number above 1 is a prime or is built from primes in just one way, and that recipe shows what divides it.
keywords: [prime numbers, factors, factor tree, prime factorisation, divisible, multiples, Euclid, cicadas]
steps:
  chocolate-box:
    title: The awkward box
    text: Twelve chocolates fit neatly in a box as 2 rows of 6, or 3 rows of 4. Now try thirteen. Can you find any number of rows that leaves none sticking out?
    figure:
      alt: A chosen number of chocolates is laid in a chosen number of rows. Any that do not complete a column stick out of the box.
      drawing:
        height: 156
        sliders:
          n: { label: Chocolates, min: 11, max: 23, step: 1, value: 13 }
          rows: { label: Rows, min: 2, max: 5, step: 1, value: 3 }
        let: { columns: floor(n/rows), left: 160 - ceil(n/rows)*12.5, top: 78 - rows*13 }
        readouts: { In the box: '{rows} × {columns}', Left over: '{n%rows}' }
        svg: |
          <rect x={left - 5} y={top - 3} w={columns*25 + 4} h={rows*26 + 6} rx=7 color="{n%rows == 0 ? 'green' : 'grey'}"/>
          <repeat n=23><g if="i < n" transform="translate({left + 9.5 + floor(i/rows)*25 + (i >= rows*columns ? 6 : 0)} {top + 13 + i%rows*26})"><circle cx=0 cy=0 r=10 fill="{i < rows*columns ? '#8B5330' : 'red-mid'}"/><path d="M-5 2 q2.5 -8 5 -2 t5 -2" color=#F3D9B8 sw=1.5/></g></repeat>
  primes:
    text: Thirteen makes no rectangle except a single line. Such numbers, from 2 upwards, are **prime**. They cannot be made by multiplying two smaller whole numbers. The list begins 2, 3, 5, 7, 11, 13, and Euclid proved some 2,300 years ago that it never ends.
    icon: gem-stone
  find-the-prime:
    tap: Which of these numbers of chocolates is prime?
    figure: chocolate-box
    answer: "19"
    wrong:
      "15": It is odd, but odd is not enough. Try 3 rows.
      "21": It fails with 2 rows, but fits as 3 rows of 7.
      "22": Any even number above 2 fits into 2 rows.
    hint: Set each number, then try every number of rows.
    why: 19 leaves some over with 2, 3 or 4 rows. You can stop there, since a box with at least 5 on both sides holds 25 or more.
  two-trees:
    title: Break it until it stops
    text: A number that is not prime splits into **factors**, numbers that multiply to make it. Keep splitting until only primes remain. Start 60 as 6 × 10 or as 4 × 15, and you end with **the same primes**. Every whole number above 1 has just one such recipe.
    formula: 60 = 2 \times 2 \times 3 \times 5
    spoken: Sixty equals two times two times three times five
    figure:
      alt: Two factor trees for 60. One splits into 6 and 10, then 2, 3, 2 and 5. The other splits into 4 and 15, then 2, 2, 3 and 5.
      drawing:
        height: 146
        let:
          branches: [6, 10, 4, 15]
          leaves: [2, 3, 2, 5, 2, 2, 3, 5]
        svg: |
          <repeat n=2><path d="M{50 + i*164} 56 L{78 + i*164} 32 L{106 + i*164} 56" color=muted/><text x={78 + i*164} y=18 bold size=20>60</text></repeat>
          <repeat n=4><g transform="translate({42 + i%2*72 + floor(i/2)*164} 0)"><path d="M-16 108 L0 82 L16 108" color=muted/><text x=0 y=69 bold size=17>{branches[i]}</text></g></repeat>
          <repeat n=8><g transform="translate({24 + i%4*36 + floor(i/4)*164} 122)"><circle cx=0 cy=0 r=15 fill="{leaves[i] == 2 ? 'blue-mid' : leaves[i] == 3 ? 'orange-mid' : 'green-mid'}"/><text x=0 y=0 bold size=16 color=black>{leaves[i]}</text></g></repeat>
  finish-the-recipe:
    gap: Broken into primes, 126 is 2 × 3 × 3 × ___.
    answer: 7
    accept: [seven]
    hint: Divide out the primes that you already have, one at a time.
    why: Halving 126 gives 63. Dividing by 3 gives 21, and by 3 again gives 7, which is prime.
  read-the-recipe:
    text: The recipe tells you what divides a number. Pick any handful of its primes and multiply them. From 2 × 2 × 3 × 5 you can make 4, 6, 10, 12, 15, 20 and 30, which is why an hour shares out so neatly. You cannot make 8. That needs three 2s.
    icon: mantelpiece-clock
  equal-teams:
    tap: A festival has 330 dancers, and 330 = 2 × 3 × 5 × 11. Which group size leaves nobody out?
    answer: "22"
    wrong:
      "4": That needs two 2s, and the recipe has only one.
      "9": That needs two 3s, and the recipe has only one.
      "21": Adding the primes gives 21, but factors multiply. 21 is 3 × 7, and there is no 7.
    hint: Break each group size into primes, and see whether the recipe can supply them.
    why: 22 is 2 × 11, and both are in the recipe. The primes left over, 3 × 5, tell you that there will be 15 groups.
  recipe-clues:
    match: Without multiplying out, match each product of primes to the fact that it reveals.
    answer:
      2 × 5 × 13: Ends in a zero
      2 × 2 × 17: Stays whole when halved twice
      3 × 3 × 19: Divides by 9
      3 × 7 × 11: Is a whole number of weeks, in days
    hint: Work out which primes 10, 4, 9 and a week each need.
    why: Ending in zero needs a 2 and a 5. Halving twice needs two 2s, nine needs two 3s, and whole weeks need a 7.
  cycles:
    title: When cycles meet
    text: One bus leaves every 6 minutes and another every 10. They leave together at times whose recipe contains both 2 × 3 and 2 × 5. The 2 can be shared, so the first is 2 × 3 × 5 = 30 minutes. Cycles with no prime in common meet more rarely.
    icon: bus
  bus-pairs:
    timeline: Four pairs of buses all leave at noon. Order the pairs by when they next leave together.
    answer:
      Every 4 minutes and every 6: After 12 minutes
      Every 9 minutes and every 18: After 18 minutes
      Every 8 minutes and every 12: After 24 minutes
      Every 5 minutes and every 7: After 35 minutes
    hint: For each pair, build the smallest recipe that contains both numbers.
    why: The waits are 2 × 2 × 3, then 2 × 3 × 3, then 2 × 2 × 2 × 3. The frequent 5 and 7 come last, because they share no prime.
  broods:
    estimate: In North America, one brood of cicadas emerges every 13 years and another every 17. After emerging together, how many years pass before they do so again?
    answer: 221
    unit: years
    tolerance: 0.03
    hint: Both numbers are prime, so they have nothing to share.
    why: The wait must have both 13 and 17 in its recipe. The smallest such number is 13 × 17 = 221.
