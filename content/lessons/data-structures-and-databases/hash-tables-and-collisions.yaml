takeaway: A hash table computes where a key belongs, so a lookup takes constant time on average as long as the keys are spread over enough buckets.
keywords: [hash table, hash function, collision, bucket, load factor, dictionary, hash map, fast lookup]
steps:
  no-search:
    title: Faster than halving
    icon: card-index
    text: Binary search needs about 20 checks to find one key among a million. A Python dictionary usually needs one or two, whatever its size. How can it find something without searching?
    reveal: It **calculates the location from the key**. A **hash function** turns any key into an array index, the same one every time.
  buckets:
    text: A simple hash for whole numbers is the remainder after dividing by the number of slots, or **buckets**. Two keys may land in one bucket, a **collision**, so in one common design each bucket holds a chain. These six prices all end in 0 or 5, which makes ten buckets a poor choice.
    formula: h(k) = k \bmod m
    symbols: { k: the key, m: number of buckets }
    spoken: h of k equals k modulo m
    figure:
      alt: The keys 10, 15, 20, 25, 30 and 35 hang in chains below numbered buckets. A slider sets the number of buckets. With ten, three keys share bucket 0 and three share bucket 5.
      drawing:
        height: 206
        sliders:
          bucketCount: { label: Buckets, min: 2, max: 10, step: 1, value: 10 }
        let: { period: 'bucketCount % 5 == 0 ? bucketCount/5 : bucketCount', left: 175.5 - bucketCount*15.5 }
        readouts: { Longest chain: '{ceil(6/period)}' }
        svg: |
          <repeat n=10><g if="i < bucketCount"><rect x={left-14.5+i*31} y=4 w=29 h=26 rx=4 fill=grey-soft/><text x={left+i*31} y=17 bold>{i}</text></g></repeat>
          <repeat n=6><g transform="translate({left+((10+5*i)%bucketCount)*31} {49+floor(i/period)*28})"><path d="M0 -18v8" color=muted/><rect x=-14 y=-11 w=28 h=22 rx=7 fill="{i < period ? 'teal-mid' : 'orange-mid'}"/><text x=0 y=0 color=black bold>{10+5*i}</text></g></repeat>
  worst-size:
    gap: The keys 10, 15, 20, 25, 30 and 35 are hashed by their remainder. Of the table sizes from 2 to 10, the one with ___ buckets makes the longest chain.
    figure: buckets
    answer: 5
    accept: [five]
    hint: What do all of these keys have in common?
    why: Every key is a multiple of 5, so all land in bucket 0 and the table becomes a plain list. A good hash function scrambles such patterns.
  place-keys:
    match: A table has 7 buckets and hashes each key k to k mod 7. Match each new key to the stored key that it collides with.
    answer:
      New key 30: Stored key 9
      New key 40: Stored key 12
      New key 50: Stored key 15
      New key 60: Stored key 11
    hint: Keys collide when they leave the same remainder.
    why: The shared remainders are 2, 5, 1 and 4. Since different keys can share a bucket, a lookup must still compare the key itself.
  unavoidable:
    text: Even a perfectly random spread collides early. Birthdays hash people into 365 buckets, and among only 23 people a shared birthday is more likely than not. What counts is the number of **pairs**, and 23 keys make 253 of them. So tables must handle collisions as routine.
    figure:
      alt: The chance of at least one collision in 365 buckets rises steeply with the number of keys. It passes a half at 23 keys and is about 99% at 60.
      plot:
        x: { min: 0, max: 70, step: 10, title: Keys in 365 buckets }
        y: { min: 0, max: 100, step: 25, unit: '%', title: Chance of a collision }
        series: [{ y: 100*(1 - exp(-x*(x-1)/730)), from: 1, fill: true, color: purple }]
        points: [{ x: 23, y: 50, label: only 6% full, guides: true, color: orange }]
  load:
    text: Short chains are harmless. Their average length is the **load factor**, keys divided by buckets. When it passes a limit, the table doubles its buckets and **rehashes** every key. The load stays bounded, so lookups take O(1) on average, although the worst case is still O(n).
    formula: \alpha = \frac{n}{m}
    symbols: { α: load factor, n: keys stored, m: buckets }
    spoken: alpha equals n over m
  absent-key:
    estimate: A good hash function spreads 6 million keys over 2 million chained buckets. On average, how many keys are compared in a search for one that is absent?
    answer: 3
    unit: keys
    tolerance: 0.05
    hint: The search reads one bucket, all the way to its end.
    why: The average chain holds 6 ÷ 2 = 3 keys. The cost is the same for six keys in two buckets, because only the ratio matters.
  lazy-resize:
    tap: A table using k mod 8 grows to 16 buckets, and switches to k mod 16 without moving any keys. Which stored key can no longer be found?
    answer: "27"
    wrong:
      "3": It hashes to bucket 3 both before and after.
      "19": Its remainder is 3 for both 8 and 16.
      "35": It is 32 + 3, so it still hashes to bucket 3.
    hint: Work out each key's old bucket and its new one.
    why: 27 sits in bucket 3, but lookups now go to bucket 11. The location depends on the table's size, which is why growing means rehashing.
