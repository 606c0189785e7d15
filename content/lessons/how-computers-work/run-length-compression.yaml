takeaway: Compression shrinks a file by describing its patterns briefly, so the more predictable the data, the smaller it gets.
keywords: [compression, zip, file size, run-length encoding, lossless, lossy, JPEG, shrink, pattern]
steps:
  dictation:
    title: Read this over the phone
    text: A friend is threading beads, and you must tell her the pattern. It goes white, white, white, white, white, white, white, white, white, blue, blue, blue. What would you actually say?
    reveal: "**Nine white, three blue.** Twelve words became four, and nothing was lost. You have just compressed some data."
    icon: telephone-receiver
  runs:
    text: A stretch of one colour is called a **run**. Instead of listing every pixel, a computer can store each run's length and colour. This is **run-length encoding**. To get the picture back, it simply follows the instructions.
    figure:
      alt: A blue umbrella on a white grid, 11 pixels wide. Each row has its code beside it, such as 3W 5B 3W for three white, five blue and three white.
      drawing:
        height: 172
        let:
          starts: [3, 1, 0, 0, 5, 5, 5, 3]
          lengths: [5, 9, 11, 11, 1, 1, 1, 3]
          codes: [3W 5B 3W, 1W 9B 1W, 11B, 11B, 5W 1B 5W, 5W 1B 5W, 5W 1B 5W, 3W 3B 5W]
        svg: |
          <repeat n=8 as=j><repeat n=11><rect x={8+i*20} y={6+j*20} w=20 h=20 fill="{i >= starts[j] and i < starts[j]+lengths[j] ? 'blue-mid' : 'white'}" stroke=grey-mid sw=0.7/></repeat>
          <text x=242 y={16+j*20} anchor=start mono>{codes[j]}</text></repeat>
  encode:
    gap: In run-length code, WWWB is written 3W 1B. The row BBWWWWWBBB is written ___.
    answer: 2B 5W 3B
    wrong: [5B 5W, 3B 5W 2B, 2W 5B 3W]
    hint: Start a new count each time the colour changes.
    why: There are three runs, and their order matters. Giving only the totals, five of each, would not be enough to rebuild the row.
  stripes:
    title: Does it always help?
    text: Say that a plain pixel costs one byte. A run costs **two**, one for its length and one for its colour. Here is a row of 24 pixels. Make the stripes narrower, and watch what happens to the saving.
    figure:
      alt: A row of 24 striped pixels always takes 24 bytes when listed plainly. Its run-length code takes two bytes for each stripe.
      drawing:
        height: 146
        sliders:
          s: { label: Stripe width, stages: [1 pixel, 2 pixels, 3 pixels, 6 pixels, 12 pixels], value: 4 }
        let: { widths: [1, 2, 3, 6, 12], runCount: "24/widths[s]" }
        svg: |
          <text x=16 y=54 anchor=start>Plain list, <b>24 bytes</b></text><repeat n=24><rect x={16+i*6} y=66 w=5 h=18 rx=1 fill=grey-mid/></repeat>
          <repeat n=24><rect x={16+i*12} y=8 w=12 h=24 fill="{floor(i/widths[s])%2 == 0 ? 'blue-mid' : 'white'}" stroke=grey-mid sw=0.7/></repeat>
          <text x=16 y=106 anchor=start>{runCount} runs, <b>{runCount*2} bytes</b></text>
          <repeat n={runCount*2}><rect x={16+i*6} y=118 w=5 h=18 rx=1 fill="{i < 24 ? 'teal-mid' : 'red-mid'}"/></repeat>
  chessboard:
    tap: A row of pixels changes colour at every single pixel. What does run-length encoding do to its size?
    figure: stripes
    answer: Doubles it
    wrong:
      Halves it: There are no long runs to shorten. Each pixel is a run by itself.
      Leaves it unchanged: Each pixel now needs a count as well as a colour.
    hint: Slide to the narrowest stripes.
    why: 24 runs at two bytes each make 48 bytes. Cleverer methods would spot this pattern, but no method can shrink every possible file.
  flags:
    sort: Four pictures of the same size are run-length encoded, row by row. Order them by the size of the result.
    answer: [Three horizontal bands of colour, Three upright bands of colour, A chessboard of 8 by 8 squares, Fine random speckle]
    ends: [Smallest, Largest]
    hint: Travel along one row of each, counting the runs.
    why: A row has 1 run in the horizontal bands, 3 in the upright bands, 8 in the chessboard and a great many in the speckle.
  lossy:
    title: Close enough
    text: In a photo of the sky, neighbouring pixels are nearly the same, but seldom exactly. Round them off, and long runs appear. This is **lossy** compression, which throws away detail that you are unlikely to miss. Photos, music and video use subtler forms of it. Exact methods are called **lossless**.
    figure:
      alt: Eight sky pixels have brightnesses 201, 199, 202, 198, 181, 179, 182 and 180, which is eight runs. Rounded, they are four of 200 and four of 180, which is two runs that look almost the same.
      drawing:
        height: 150
        let: { values: [201, 199, 202, 198, 181, 179, 182, 180] }
        svg: |
          <text x=8 y=12 anchor=start>Exact brightness, <b>8 runs</b></text><text x=8 y=88 anchor=start>Rounded to tens, <b>2 runs</b></text>
          <repeat n=8>
            <rect x={8+i*38} y=25 w=38.4 h=40 fill="{rgb(values[i]-70, values[i], 250)}"/><text x={27+i*38} y=45 color=black>{values[i]}</text>
            <rect x={8+i*38} y=101 w=38.4 h=40 fill="{i < 4 ? rgb(130, 200, 250) : rgb(110, 180, 250)}"/><text x={27+i*38} y=121 color=black>{i < 4 ? 200 : 180}</text>
          </repeat>
  round-off:
    estimate: Ten pixels have brightnesses 52, 49, 51, 48, 71, 69, 70, 72, 51 and 49. You round each to the nearest ten, then store each run in two bytes. How many bytes is that?
    answer: 6
    unit: bytes
    tolerance: 0
    hint: Write out the rounded row, and count its runs.
    why: The row becomes four 50s, four 70s and two 50s. Three runs cost 6 bytes instead of 10, but the exact values are gone for good.
  must-be-exact:
    tap: Which of these must never be given lossy compression?
    answer: A list of bank account numbers
    wrong:
      A video of a football match: Nobody minds if a blade of grass comes back a slightly different green.
      A recording of a long speech: The words stay clear even when much of the sound's fine detail is dropped.
    hint: Where would "nearly the same" be a disaster?
    why: An account number that is nearly right is useless, or belongs to someone else. Text, numbers and programs have to come back bit for bit.
