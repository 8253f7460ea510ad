/** The model has no spelling for these either, so without them each would be heard as some dish. */
export const PROPER_NAMES = `
  andhra pradesh, arunachal, assam, bihar, chhattisgarh, goa, gujarat, haryana, himachal, jharkhand,
  karnataka, kerala, madhya pradesh, maharashtra, manipur, meghalaya, mizoram, nagaland, odisha, punjab,
  rajasthan, sikkim, tamil nadu, telangana, tripura, uttar pradesh, uttarakhand, bengal, jammu, kashmir,
  ladakh, puducherry, delhi, mumbai, kolkata, chennai, bangalore, bengaluru, hyderabad, ahmedabad, pune,
  surat, jaipur, lucknow, kanpur, nagpur, indore, thane, bhopal, visakhapatnam, patna, vadodara, ludhiana,
  agra, nashik, meerut, rajkot, varanasi, srinagar, amritsar, ranchi, coimbatore, jabalpur, gwalior,
  vijayawada, jodhpur, madurai, raipur, guwahati, chandigarh, mysuru, gurgaon, noida, bhubaneswar, kochi,
  thiruvananthapuram, kozhikode, dehradun, udaipur, tirupati, shillong, darjeeling, nagar,
  hindi, marathi, kannada, telugu, tamil, malayalam, assamese, konkani, urdu, sanskrit, odia, nepali,
  kumar, singh, sharma, patel, gupta, reddy, yadav, khan, devi, krishna, ramesh, suresh, rajesh, rahul,
  priya, pooja, lakshmi, ganesh, durga, shiva, gandhi, diwali, holi, navratri, dussehra, onam, sankranti,
  mandir, pradhan mantri, yojana, bharat, panchayat, aadhaar, lakh, crore, rupees, yoga,
  swiggy, zomato, paytm, flipkart
`;
